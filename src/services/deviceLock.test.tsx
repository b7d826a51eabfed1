import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import NativeScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppState, Platform } from 'react-native';

import { deviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
// Only the native module is replaced, because the library's JavaScript tracks the keys.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  preventScreenCapture: jest.fn(),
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

test('starts no prompt when the signal aborts during the passcode check', async () => {
  const controller = new AbortController();
  const result = deviceLock.authenticateUser('Unlock', controller.signal);
  controller.abort();
  await result;

  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('cancels an open prompt when the signal aborts, except on iOS', async () => {
  const controller = new AbortController();
  authenticateAsync.mockImplementationOnce(async () => {
    controller.abort();
    return { success: false, error: 'user_cancel' };
  });
  await deviceLock.authenticateUser('Unlock', controller.signal);

  expect(cancelAuthenticate).toHaveBeenCalledTimes(
    Platform.select({ android: 1, ios: 0 })
  );
});

describe('switcher protection', () => {
  const [enableName, disableName] = Platform.select({
    android: ['preventScreenCapture', 'allowScreenCapture'],
    ios: ['enableAppSwitcherProtection', 'disableAppSwitcherProtection'],
  });

  test('lasts until the returned function is called', () => {
    const disableProtection = deviceLock.enableSwitcherProtection();
    expect(NativeScreenCapture[enableName]).toHaveBeenCalledTimes(1);

    disableProtection();
    expect(NativeScreenCapture[disableName]).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    test('covers a new activity that mounts before the old one unmounts', () => {
      const disableOldProtection = deviceLock.enableSwitcherProtection();
      const disableNewProtection = deviceLock.enableSwitcherProtection();
      disableOldProtection();

      expect(NativeScreenCapture.preventScreenCapture).toHaveBeenCalledTimes(2);
      expect(NativeScreenCapture.allowScreenCapture).not.toHaveBeenCalled();
      disableNewProtection();
    });
  }
});
