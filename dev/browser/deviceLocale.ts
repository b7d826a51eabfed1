import { DAYS_PER_WEEK } from '../../src/domain/localDate';
import { deviceLocale } from '../../src/services/deviceLocale';
import type { DeviceLocale } from '../../src/services/types';

const locale = new Intl.Locale(navigator.language);

/** In a browser, expo-localization reports no first weekday or clock style. */
export const browserDeviceLocale: DeviceLocale = {
  ...deviceLocale,
  // Intl numbers Sunday as 7.
  getFirstWeekday: () => locale.getWeekInfo().firstDay % DAYS_PER_WEEK,
  uses24HourClock: () => locale.getHourCycles()[0] === 'h23',
};
