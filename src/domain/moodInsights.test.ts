import {
  calculateWeekdayAverages,
  averageMoods,
  findLowestWeekday,
} from './moodInsights';

const MONDAY = '2027-01-04';
const PREVIOUS_MONDAY = '2026-12-28';
const SUNDAY = '2027-01-03';

function buildDays(moodsByDate) {
  return Object.entries(moodsByDate).map(([date, moods]) => ({
    date,
    entries: moods.map(mood => ({ mood })),
  }));
}

test('weights each entry equally and rounds the mean to one decimal', () => {
  const days = buildDays({ [SUNDAY]: [1, 1], [MONDAY]: [5] });

  expect(averageMoods(days).mean).toBe(2.3);
});

test.each([
  ['Monday', MONDAY, [2.5, null, null, null, null, null, 5]],
  ['Sunday', SUNDAY, [5, 2.5, null, null, null, null, null]],
])(
  'averages each weekday of a week that starts on %s',
  (_name, weekStart, means) => {
    const days = buildDays({
      [PREVIOUS_MONDAY]: [2],
      [SUNDAY]: [5],
      [MONDAY]: [3],
    });

    expect(
      calculateWeekdayAverages(days, weekStart).map(({ mean }) => mean)
    ).toEqual(means);
  }
);

test('finds the weekday with the lowest mean', () => {
  const days = buildDays({
    [PREVIOUS_MONDAY]: [2],
    [SUNDAY]: [5],
    [MONDAY]: [3],
  });

  expect(findLowestWeekday(calculateWeekdayAverages(days, MONDAY)).date).toBe(
    MONDAY
  );
});

test.each([
  ['no entries', {}],
  ['one weekday', { [PREVIOUS_MONDAY]: [2], [MONDAY]: [2] }],
  ['a single low day', { [SUNDAY]: [5], [MONDAY]: [1, 1] }],
  ['a tie', { [PREVIOUS_MONDAY]: [2], [SUNDAY]: [2], [MONDAY]: [2] }],
])('finds no lowest weekday with %s', (_name, moodsByDate) => {
  const averages = calculateWeekdayAverages(buildDays(moodsByDate), MONDAY);

  expect(findLowestWeekday(averages)).toBeNull();
});
