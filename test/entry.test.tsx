import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry, Platform } from 'react-native';

import '../index';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
// Without their native modules, these warn or throw on import.
jest.mock('expo-notifications', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));

test('registers the widget configuration root on Android only', () => {
  const expectedKeys = {
    android: ['main', 'RNWidgetConfigurationScreen'],
    ios: ['main'],
  }[Platform.OS];

  expect(AppRegistry.getAppKeys().filter(key => key !== 'LogBox')).toEqual(
    expectedKeys
  );
});

test('opens no storage at import', () => {
  expect(openDatabaseAsync).not.toHaveBeenCalled();
  expect(AsyncStorage.getItem).not.toHaveBeenCalled();
});
