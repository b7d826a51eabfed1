import {
  authenticateAsync,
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

export const deviceLock: DeviceLock = {
  async authenticateUser(promptMessage) {
    try {
      // `isEnrolledAsync` would miss a device that has a passcode and no biometrics.
      const securityLevel = await getEnrolledLevelAsync();
      if (securityLevel === SecurityLevel.NONE) return 'unavailable';
      // Android drops a prompt that starts in the background, with no callback.
      if (AppState.currentState === 'background') return 'cancelled';
      const result = await authenticateAsync({ promptMessage });
      if (result.success) return 'succeeded';
      return RESULTS_BY_ERROR[result.error] ?? 'failed';
    } catch {
      return 'failed';
    }
  },
  setSwitcherProtection(isEnabled) {
    // Android's only means is FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === 'android') {
      return isEnabled
        ? preventScreenCaptureAsync()
        : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
