import { summariseStreak } from './activity';

const TODAY = '2027-01-08';

test.each([
  ['no active date', [], 0],
  ['a run that ends today', ['2027-01-07', '2027-01-08'], 2],
  ['a run that ends yesterday', ['2027-01-06', '2027-01-07'], 2],
  ['a run that ended two days ago', ['2027-01-05', '2027-01-06'], 0],
  ['a gap before today', ['2027-01-06', '2027-01-08'], 1],
  ['a date after today', ['2027-01-07', '2027-01-08', '2027-01-09'], 2],
  ['only yesterday and tomorrow', ['2027-01-07', '2027-01-09'], 1],
])('counts the current streak with %s', (_name, dates, currentStreak) => {
  expect(summariseStreak(dates, TODAY).currentStreak).toBe(currentStreak);
});

test('reports the first active date', () => {
  const dates = ['2026-03-02', '2027-01-08'];

  expect(summariseStreak(dates, TODAY).firstActiveDate).toBe('2026-03-02');
});

test('takes the longest run as the best streak', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-08'];

  expect(summariseStreak(dates, TODAY).bestStreak).toBe(3);
});

test('counts active days within the 30 that end today', () => {
  const dates = ['2026-12-09', '2026-12-10', '2027-01-08', '2027-01-09'];

  expect(summariseStreak(dates, TODAY).recentActiveDayCount).toBe(2);
});
