import { getDayPeriod } from './dayPeriod';

test.each([
  [3, 'evening'],
  [4, 'morning'],
  [11, 'morning'],
  [12, 'afternoon'],
  [17, 'afternoon'],
  [18, 'evening'],
])('assigns hour %i to the %s', (hour, expected) => {
  expect(getDayPeriod(hour)).toBe(expected);
});
