import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const NOTICE_DURATION_MS = 2_200;

export function showToast(message: string): void {
  Toast.show({
    type: 'notice',
    text1: message,
    visibilityTime: NOTICE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Reports a failure that has no screen to show it. It stays until it is used or swiped away. */
export function showRetryToast(message: string, retry: () => unknown): void {
  function handleRetry(): void {
    hideToast();
    retry();
  }
  Toast.show({
    type: 'retry',
    text1: message,
    autoHide: false,
    onPress: handleRetry,
  });
}

export function hideToast(): void {
  Toast.hide();
}
