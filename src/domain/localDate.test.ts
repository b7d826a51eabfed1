import fc from 'fast-check';

import {
  getDayNumber,
  getLocalDateTime,
  getWeekday,
  isLocalDate,
  shiftLocalDate,
} from './localDate';

test.each([
  ['2027-01-07T11:30:00Z', 'Pacific/Auckland', '2027-01-08', '00:30'],
  ['2027-01-07T11:30:00Z', 'America/Los_Angeles', '2027-01-07', '03:30'],
  ['2027-01-07T23:37:00Z', 'Europe/Athens', '2027-01-08', '01:37'],
  ['2027-03-28T23:00:00Z', 'Europe/London', '2027-03-29', '00:00'],
])('reads %s in %s as %s %s', (instant, timeZone, date, time) => {
  expect(getLocalDateTime(new Date(instant), timeZone)).toEqual({ date, time });
});

test.each([
  ['2000-01-01', 0],
  ['1999-12-31', -1],
  ['2027-03-28', 9948],
  ['2027-03-29', 9949],
])('numbers %s as day %i', (date, dayNumber) => {
  expect(getDayNumber(date)).toBe(dayNumber);
});

test('shifts onto a leap day', () => {
  expect(shiftLocalDate('2028-03-01', -1)).toBe('2028-02-29');
});

test('changes the day number by exactly the shift', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), dayCount => {
      expect(getDayNumber(shiftLocalDate('2000-01-01', dayCount))).toBe(
        dayCount
      );
    }),
    { seed: 1 }
  );
});

test('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each(['2027-02-30', '2027-13-01', '08/01/2027', ''])(
  'rejects "%s" as a date',
  text => {
    expect(isLocalDate(text)).toBe(false);
  }
);
