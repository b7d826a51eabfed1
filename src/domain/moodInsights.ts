import {
  DAYS_PER_WEEK,
  getWeekday,
  shiftLocalDate,
  type LocalDate,
} from './localDate';
import type { MoodEntry } from './moodEntry';
import type { TagCount } from './moodTags';

/** The lengths, in days, of the ranges that end today. */
export const MOOD_RANGES = [7, 30, 90] as const;
export const MIN_INSIGHT_ENTRY_COUNT = 3;

// One low Monday is not a pattern.
const MIN_PATTERN_DAY_COUNT = 2;

export type MoodRangeLength = (typeof MOOD_RANGES)[number];

export interface MoodRange {
  endDate: LocalDate;
  dayCount: MoodRangeLength;
}

export interface MoodDay {
  date: LocalDate;
  /** In ascending order of `at`. Never empty. */
  entries: Pick<MoodEntry, 'mood' | 'at'>[];
}

export interface MoodInsights {
  range: MoodRange;
  /** Includes the entries outside `range`. */
  totalEntryCount: number;
  /** The days of `range` that have an entry, in ascending order. */
  days: MoodDay[];
  tagCounts: TagCount[];
}

interface MoodAverage {
  /** Rounded to one decimal. `null` without entries. */
  mean: number | null;
  entryCount: number;
  dayCount: number;
}

export interface WeekdayAverage extends MoodAverage {
  /** A date that falls on the weekday. */
  date: LocalDate;
}

export function getRangeStart({ endDate, dayCount }: MoodRange): LocalDate {
  return shiftLocalDate(endDate, 1 - dayCount);
}

/** Every entry has the same weight, however many share its day. */
export function averageMoods(days: readonly MoodDay[]): MoodAverage {
  const entries = days.flatMap(day => day.entries);
  const total = entries.reduce((sum, entry) => sum + entry.mood, 0);
  const entryCount = entries.length;
  const mean =
    entryCount > 0 ? Math.round((total * 10) / entryCount) / 10 : null;
  return { mean, entryCount, dayCount: days.length };
}

/** Returns seven averages, starting with the weekday of `weekStart`. */
export function calculateWeekdayAverages(
  days: readonly MoodDay[],
  weekStart: LocalDate
): WeekdayAverage[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => {
    const date = shiftLocalDate(weekStart, index);
    const weekday = getWeekday(date);
    const matchingDays = days.filter(day => getWeekday(day.date) === weekday);
    return { date, ...averageMoods(matchingDays) };
  });
}

/** Returns `null` on a tie, or if there is too little data to compare. */
export function findLowestWeekday(
  averages: readonly WeekdayAverage[]
): WeekdayAverage | null {
  const means = averages.flatMap(average => average.mean ?? []);
  const lowestMean = Math.min(...means);
  const [lowest, tied] = averages.filter(({ mean }) => mean === lowestMean);
  if (!lowest || tied || means.length === 1) return null;
  return lowest.dayCount >= MIN_PATTERN_DAY_COUNT ? lowest : null;
}
