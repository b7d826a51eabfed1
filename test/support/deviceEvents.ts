import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { settleApp } from './settleApp';

const appStateListeners = new Set();

export function resetAppState() {
  appStateListeners.clear();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

/** `status` is `active`, `inactive` or `background`. */
export async function changeAppState(status) {
  AppState.currentState = status;
  await act(async () => {
    for (const listener of [...appStateListeners]) listener(status);
  });
  await settleApp();
}

/** Has an effect under the Android preset only. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleApp();
}

/** Android Back, or the native event that ends the iOS swipe. */
export async function performSystemBack() {
  if (Platform.OS === 'android') return pressAndroidBack();
  const nativeScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  fireEvent(nativeScreen, 'dismissed', { nativeEvent: { dismissCount: 1 } });
  return settleApp();
}
