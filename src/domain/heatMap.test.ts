import {
  findNearestDate,
  getHeatMapPage,
  getWeekStart,
  listHeatMapCells,
  listMonthStarts,
} from './heatMap';

const GRID = { today: '2027-01-08', firstWeekday: 1, weekCount: 2 };
const LAST_PAGE = { startDate: '2026-12-28', endDate: '2027-01-08' };
const PREVIOUS_PAGE = { startDate: '2026-12-14', endDate: '2026-12-27' };

test.each([
  ['Sunday', 0, '2027-01-03'],
  ['Monday', 1, '2027-01-04'],
  ['Friday', 5, '2027-01-08'],
  ['Saturday', 6, '2027-01-02'],
])(
  'finds the start of a week that begins on %s',
  (_name, firstWeekday, weekStart) => {
    expect(getWeekStart('2027-01-08', firstWeekday)).toBe(weekStart);
  }
);

test.each([
  ['2027-01-08', LAST_PAGE],
  ['2026-12-28', LAST_PAGE],
  ['2026-12-27', PREVIOUS_PAGE],
  ['2026-12-14', PREVIOUS_PAGE],
])('finds the page that contains %s', (date, page) => {
  expect(getHeatMapPage(GRID, date)).toEqual(page);
});

test('uses the last page for a date in the next week', () => {
  expect(getHeatMapPage(GRID, '2027-01-11')).toEqual(LAST_PAGE);
});

test('ends the cells at the column and row of today', () => {
  expect(listHeatMapCells(LAST_PAGE, {}).at(-1)).toMatchObject({
    date: '2027-01-08',
    column: 1,
    row: 4,
  });
});

test('takes the number of activity kinds as the level of a cell', () => {
  const countsByDate = { '2026-12-28': { mood: 5, journal: 1 } };

  expect(listHeatMapCells(LAST_PAGE, countsByDate)[0].level).toBe(2);
});

test.each([
  [
    'labels a leading month of two columns',
    '2026-12-14',
    ['2026-12-14', '2027-01-01'],
  ],
  ['omits a leading month of one column', '2026-12-21', ['2027-01-01']],
])('%s', (_name, startDate, dates) => {
  const cells = listHeatMapCells({ startDate, endDate: '2027-01-08' }, {});

  expect(listMonthStarts(cells).map(cell => cell.date)).toEqual(dates);
});

test.each([
  ['inside a cell', 1.9, 2.1, '2027-01-06'],
  ['left of the grid', -3, 1.5, '2026-12-29'],
  ['right of the grid', 5, 1.5, '2027-01-05'],
  ['below the grid', 0.5, 9, '2027-01-03'],
  ['after today', 1.5, 6.5, '2027-01-08'],
])('finds the date nearest to a touch %s', (_name, column, row, date) => {
  expect(findNearestDate(LAST_PAGE, column, row)).toBe(date);
});
