import { buildCurvePath, findNearestIndex, layOutMoodChart } from './moodChart';

const ENTRIES_OF_ONE_MINUTE = [
  { mood: 2, at: '2027-01-08T18:40:00.000Z' },
  { mood: 2, at: '2027-01-08T18:40:10.000Z' },
  { mood: 5, at: '2027-01-08T18:40:20.000Z' },
];

function listPoints(dayCount) {
  const days = [{ date: '2027-01-08', entries: ENTRIES_OF_ONE_MINUTE }];
  return layOutMoodChart(days, { endDate: '2027-01-08', dayCount }).points;
}

test('plots every entry of a 7-day range', () => {
  expect(listPoints(7).map(point => point.value)).toEqual([2, 2, 5]);
});

test('separates entries of one minute by about 7% of the width', () => {
  const percentages = listPoints(7).map(point =>
    Math.round(point.position * 100)
  );

  expect(percentages).toEqual([83, 90, 97]);
});

test.each([30, 90])('plots the daily mean of a %i-day range', dayCount => {
  expect(listPoints(dayCount).map(point => point.value)).toEqual([3]);
});

test.each([
  [-20, 0],
  [29, 0],
  [31, 1],
  [900, 1],
])('finds the point nearest to x = %i', (x, index) => {
  expect(findNearestIndex([{ x: 10 }, { x: 50 }], x)).toBe(index);
});

test('levels the curve at a peak so that it does not overshoot', () => {
  const points = [
    { x: 0, y: 90 },
    { x: 30, y: 10 },
    { x: 60, y: 50 },
  ];

  expect(buildCurvePath(points)).toBe(
    'M0 90C10 90 20 10 30 10C40 10 50 50 60 50'
  );
});
