import { getDayNumber, type LocalDate } from './localDate';

export const ACTIVITY_KINDS = [
  'session',
  'thought',
  'journal',
  'mood',
] as const;

export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export interface ActivityDay {
  date: LocalDate;
  kinds: ActivityKind[];
}

/** The number of records of each kind that a day has. */
export type ActivityCounts = Partial<Record<ActivityKind, number>>;

/** Has a key for each active date only. */
export type ActivityCountsByDate = Record<LocalDate, ActivityCounts>;

export interface StreakSummary {
  currentStreak: number;
  bestStreak: number;
  /** Active days among the `RECENT_DAY_COUNT` days that end today. */
  recentActiveDayCount: number;
  isTodayActive: boolean;
  firstActiveDate: LocalDate | null;
}

export const RECENT_DAY_COUNT = 30;

/**
 * Summarises `activeDates`, which are distinct and ascending. The current streak
 * ends at `today`, or at the previous day if `today` is inactive. A date after
 * `today` counts for the best streak only.
 */
export function summariseStreak(
  activeDates: readonly LocalDate[],
  today: LocalDate
): StreakSummary {
  const todayNumber = getDayNumber(today);
  const summary: StreakSummary = {
    currentStreak: 0,
    bestStreak: 0,
    recentActiveDayCount: 0,
    isTodayActive: false,
    firstActiveDate: activeDates[0] ?? null,
  };
  let runLength = 0;
  let previousDayNumber = -Infinity;
  for (const dayNumber of activeDates.map(getDayNumber)) {
    runLength = dayNumber === previousDayNumber + 1 ? runLength + 1 : 1;
    previousDayNumber = dayNumber;
    summary.bestStreak = Math.max(summary.bestStreak, runLength);

    const ageInDays = todayNumber - dayNumber;
    if (ageInDays < 0) continue;
    if (ageInDays === 0) summary.isTodayActive = true;
    if (ageInDays <= 1) summary.currentStreak = runLength;
    if (ageInDays < RECENT_DAY_COUNT) summary.recentActiveDayCount += 1;
  }
  return summary;
}
