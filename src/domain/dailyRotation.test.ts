import { getDailyItem } from './dailyRotation';

test.each([
  ['2000-01-01', 0, 'a'],
  ['2000-01-02', 0, 'b'],
  ['2000-01-04', 0, 'a'],
  ['2000-01-01', 2, 'c'],
  ['2000-01-01', -1, 'c'],
  ['1999-12-29', 0, 'a'],
])('selects, on %s with offset %i, item %s', (date, offset, item) => {
  expect(getDailyItem(['a', 'b', 'c'], date, offset)).toBe(item);
});
