import { getCalendars } from 'expo-localization';

import { clock } from './clock';
import { deviceLocale } from './deviceLocale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('reads the time zone again on each call', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Pacific/Auckland' }]);
  getCalendars.mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Pacific/Auckland',
    'America/Los_Angeles',
  ]);
});

test('converts a Sunday week start to weekday 0', () => {
  getCalendars.mockReturnValueOnce([{ firstWeekday: 1 }]);

  expect(deviceLocale.getFirstWeekday()).toBe(0);
});
