import { DAYS_PER_WEEK, shiftLocalDate, type LocalDate } from './localDate';
import {
  averageMoods,
  getRangeStart,
  type MoodDay,
  type MoodRange,
} from './moodInsights';

// The share of the width that goes to days by their number of points. The rest
// is split equally, which leaves every day room for its label.
const WEIGHTED_SHARE = 1 / 3;

interface MoodValue {
  date: LocalDate;
  /** From 1 to 5. */
  value: number;
  /** `null` if `value` is the mean of several entries. */
  entry: MoodDay['entries'][number] | null;
}

export interface MoodPoint extends MoodValue {
  /** From 0 at the start of the range to 1 at its end. */
  position: number;
}

export interface MoodChartLayout {
  /** Every day of the range. The widths add up to 1. */
  columns: { date: LocalDate; width: number }[];
  points: MoodPoint[];
}

export interface Coordinates {
  x: number;
  y: number;
}

function listDayValues(day: MoodDay, range: MoodRange): MoodValue[] {
  const { date, entries } = day;
  const { mean } = averageMoods([day]);
  return range.dayCount > DAYS_PER_WEEK && entries.length > 1 && mean !== null
    ? [{ date, value: mean, entry: null }]
    : entries.map(entry => ({ date, value: entry.mood, entry }));
}

/**
 * A week plots every entry, and a longer range one mean a day. The points of a
 * day are evenly spaced in its column, so entries of one minute stay apart.
 */
export function layOutMoodChart(
  days: readonly MoodDay[],
  range: MoodRange
): MoodChartLayout {
  const startDate = getRangeStart(range);
  const rangeDays = Array.from({ length: range.dayCount }, (_, index) => {
    const date = shiftLocalDate(startDate, index);
    const day = days.find(candidate => candidate.date === date);
    const values = day ? listDayValues(day, range) : [];
    return { date, values, weight: Math.max(values.length, 1) };
  });
  const totalWeight = rangeDays.reduce((sum, day) => sum + day.weight, 0);

  const layout: MoodChartLayout = { columns: [], points: [] };
  let columnStart = 0;
  for (const { date, values, weight } of rangeDays) {
    const width =
      (1 - WEIGHTED_SHARE) / range.dayCount +
      (WEIGHTED_SHARE * weight) / totalWeight;
    for (const [index, value] of values.entries()) {
      const position = columnStart + (width * (index + 0.5)) / values.length;
      layout.points.push({ ...value, position });
    }
    layout.columns.push({ date, width });
    columnStart += width;
  }
  return layout;
}

export function findNearestIndex(
  points: readonly Coordinates[],
  x: number
): number {
  const distances = points.map(point => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** The slope at a point: the gentler of its two segments, or level at a peak, a trough or an end. */
function getSlope(points: readonly Coordinates[], index: number): number {
  const [previous, point, next] = [
    points[index - 1],
    points[index],
    points[index + 1],
  ];
  if (!previous || !point || !next) return 0;
  const before = (point.y - previous.y) / (point.x - previous.x);
  const after = (next.y - point.y) / (next.x - point.x);
  if (before * after <= 0) return 0;
  return Math.abs(before) < Math.abs(after) ? before : after;
}

/** Returns SVG path data for a monotone curve, which never overshoots `points`. */
export function buildCurvePath(points: readonly Coordinates[]): string {
  const commands = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    if (!previous) return `M${x} ${y}`;
    const offset = (x - previous.x) / 3;
    const startY = previous.y + offset * getSlope(points, index - 1);
    const endY = y - offset * getSlope(points, index);
    return `C${previous.x + offset} ${startY} ${x - offset} ${endY} ${x} ${y}`;
  });
  return commands.join('');
}
