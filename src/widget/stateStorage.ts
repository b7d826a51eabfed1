import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseWidgetState, type WidgetState } from '../domain/widgetConfig';

const STORAGE_KEY = 'widgetState';

/** Resolves to the defaults until a state is stored. */
export async function readStoredState(): Promise<WidgetState> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return parseWidgetState(json === null ? {} : JSON.parse(json));
}

export function writeStoredState(state: WidgetState): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

export function deleteStoredState(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
