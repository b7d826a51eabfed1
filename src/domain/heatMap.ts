import type { ActivityCountsByDate } from './activity';
import {
  DAYS_PER_WEEK,
  getDayNumber,
  getWeekday,
  shiftLocalDate,
  type LocalDate,
  type Weekday,
} from './localDate';

/** Includes both dates. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** A grid with one column a week. Its last page ends with the week of `today`. */
interface HeatMapGrid {
  today: LocalDate;
  firstWeekday: Weekday;
  weekCount: number;
}

export interface HeatMapCell {
  date: LocalDate;
  column: number;
  row: number;
  /** The number of activity kinds on `date`. */
  level: number;
}

// A month label is about two columns wide.
const MONTH_LABEL_COLUMN_COUNT = 2;

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}

export function getWeekStart(
  date: LocalDate,
  firstWeekday: Weekday
): LocalDate {
  const offset =
    (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return shiftLocalDate(date, -offset);
}

export function clampDate(
  date: LocalDate,
  { startDate, endDate }: DateRange
): LocalDate {
  if (date > endDate) return endDate;
  return date < startDate ? startDate : date;
}

/** Returns the page that contains `date`, or the last page for a date after it. */
export function getHeatMapPage(
  { today, firstWeekday, weekCount }: HeatMapGrid,
  date: LocalDate
): DateRange {
  const pageLength = weekCount * DAYS_PER_WEEK;
  const gridEnd = shiftLocalDate(
    getWeekStart(today, firstWeekday),
    DAYS_PER_WEEK - 1
  );
  const ageInDays = Math.max(countDaysBetween(date, gridEnd), 0);
  const pageIndex = Math.floor(ageInDays / pageLength);
  const pageEnd = shiftLocalDate(gridEnd, -pageIndex * pageLength);
  return {
    startDate: shiftLocalDate(pageEnd, 1 - pageLength),
    endDate: pageIndex === 0 ? today : pageEnd,
  };
}

export function listHeatMapCells(
  { startDate, endDate }: DateRange,
  countsByDate: ActivityCountsByDate
): HeatMapCell[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => {
    const date = shiftLocalDate(startDate, index);
    return {
      date,
      column: Math.floor(index / DAYS_PER_WEEK),
      row: index % DAYS_PER_WEEK,
      level: Object.keys(countsByDate[date] ?? {}).length,
    };
  });
}

/** Returns the first cell of each month, omitting a leading month too short for its label. */
export function listMonthStarts(cells: readonly HeatMapCell[]): HeatMapCell[] {
  const monthStarts = cells.filter(cell => cell.date.endsWith('-01'));
  const hasRoomAtStart = monthStarts.every(
    cell => cell.column >= MONTH_LABEL_COLUMN_COUNT
  );
  return hasRoomAtStart ? [...cells.slice(0, 1), ...monthStarts] : monthStarts;
}

/** `column` and `row` are in cell units, and can be fractional or outside the grid. */
export function findNearestDate(
  page: DateRange,
  column: number,
  row: number
): LocalDate {
  const lastIndex = countDaysBetween(page.startDate, page.endDate);
  const lastColumn = Math.floor(lastIndex / DAYS_PER_WEEK);
  const index =
    clampNumber(Math.floor(column), 0, lastColumn) * DAYS_PER_WEEK +
    clampNumber(Math.floor(row), 0, DAYS_PER_WEEK - 1);
  return shiftLocalDate(page.startDate, Math.min(index, lastIndex));
}
