import { getCalendars } from 'expo-localization';

import type { Clock } from './types';

export const clock: Clock = {
  getNow: () => new Date(),
  // On Hermes, `Date` keeps the previous time zone until the process restarts.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
