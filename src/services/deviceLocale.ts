import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from './types';

export const deviceLocale: DeviceLocale = {
  getRegionCode: () => getLocales()[0].regionCode,
  // expo-localization numbers weekdays from 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1,
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
};
