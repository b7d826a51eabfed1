import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { deviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

test('succeeds on a device that has a passcode and no biometrics', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: true });

  expect(await deviceLock.authenticateUser('Unlock')).toBe('succeeded');
});

test('is unavailable on a device that has no passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel.NONE);

  expect(await deviceLock.authenticateUser('Unlock')).toBe('unavailable');
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['passcode_not_set', 'unavailable'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['unknown: -1004, User interaction required.', 'failed'],
])('maps the error %s to %s', async (error, expected) => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error });

  expect(await deviceLock.authenticateUser('Unlock')).toBe(expected);
});

test('starts no prompt in the background', async () => {
  AppState.currentState = 'background';
  await deviceLock.authenticateUser('Unlock');

  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('resolves to failed when the prompt rejects', async () => {
  authenticateAsync.mockRejectedValueOnce(new Error('Missing activity'));

  expect(await deviceLock.authenticateUser('Unlock')).toBe('failed');
});

test.each(
  Platform.select({
    ios: [
      [true, 'enableAppSwitcherProtectionAsync'],
      [false, 'disableAppSwitcherProtectionAsync'],
    ],
    android: [
      [true, 'preventScreenCaptureAsync'],
      [false, 'allowScreenCaptureAsync'],
    ],
  })
)('setSwitcherProtection(%s) calls %s', async (isEnabled, functionName) => {
  await deviceLock.setSwitcherProtection(isEnabled);

  expect(ScreenCapture[functionName]).toHaveBeenCalledTimes(1);
});
