import { Platform } from 'react-native';

/** Selects the text that describes this device's widget. */
export const WIDGET_PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';
