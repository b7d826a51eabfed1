import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import type { AuthenticationResult, DeviceLock } from './types';

const MAX_BLUR_INTENSITY = 1;

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthenticationError, AuthenticationResult>
> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  not_enrolled: 'unavailable',
  passcode_not_set: 'unavailable',
};

async function authenticateUser(
  promptMessage: string,
  signal?: AbortSignal
): Promise<AuthenticationResult> {
  try {
    // `isEnrolledAsync` would miss a device that has a passcode and no biometrics.
    const securityLevel = await getEnrolledLevelAsync();
    if (securityLevel === SecurityLevel.NONE) return 'unavailable';
    // Android drops a prompt that starts in the background, with no callback.
    if (AppState.currentState === 'background') return 'cancelled';
    if (signal?.aborted) return 'cancelled';
    if (Platform.OS === 'android') {
      signal?.addEventListener('abort', () => void cancelAuthenticate());
    }
    const result = await authenticateAsync({ promptMessage });
    if (result.success) return 'succeeded';
    return RESULTS_BY_ERROR[result.error] ?? 'failed';
  } catch {
    return 'failed';
  }
}

let secureFlagCount = 0;

/**
 * Sets FLAG_SECURE, which also blocks screenshots, on the current activity. The library
 * ignores a key that is in use, and a new activity can mount before the old one unmounts.
 */
function enableSecureFlag(): () => void {
  secureFlagCount += 1;
  const key = `lock-${secureFlagCount}`;
  // Both calls reject if the activity is gone, which leaves nothing to hide.
  preventScreenCaptureAsync(key).catch(() => undefined);
  return () => void allowScreenCaptureAsync(key).catch(() => undefined);
}

function enableSwitcherBlur(): () => void {
  void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  return () => void disableAppSwitcherProtectionAsync();
}

export const deviceLock: DeviceLock = {
  authenticateUser,
  enableSwitcherProtection:
    Platform.OS === 'android' ? enableSecureFlag : enableSwitcherBlur,
};
