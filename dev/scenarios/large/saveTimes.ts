import type { SaveTime } from '../../../src/domain/fieldSchemas';
import {
  clampTimestamp,
  resolveSaveTime,
  type ScenarioContext,
} from '../context';
import { pickBoolean, pickInteger, pickItem } from '../random';

const YEAR_COUNT = 10;
const DAYS_PER_YEAR = 365;
const QUARTERS_PER_YEAR = 4;
const ACTIVE_DAY_PROBABILITY = 0.97;
const ANNUAL_GAP = { startIndex: 200, endIndex: 214 };

// 07:00 plus 15 hours stays on the same date, even across a DST transition.
const DAY_START_TIME = '07:00';
const MAX_OFFSET_MS = 15 * 3_600_000;

function getDayStart(context: ScenarioContext, daysAgo: number): SaveTime {
  return resolveSaveTime(context, { daysAgo, time: DAY_START_TIME });
}

function isInAnnualGap(daysAgo: number): boolean {
  const dayIndex = daysAgo % DAYS_PER_YEAR;
  return dayIndex >= ANNUAL_GAP.startIndex && dayIndex < ANNUAL_GAP.endIndex;
}

/** Time zone conversion is slow, so all records of a day share one start time. */
export function pickActiveDayStarts(context: ScenarioContext): SaveTime[] {
  return Array.from({ length: YEAR_COUNT * DAYS_PER_YEAR }, (_, index) => index)
    .filter(daysAgo => !isInAnnualGap(daysAgo))
    .filter(() => pickBoolean(context.random, ACTIVE_DAY_PROBABILITY))
    .map(daysAgo => getDayStart(context, daysAgo));
}

/** Returns `entryCount` ascending save times, of which at least one is today. */
export function pickSaveTimes(
  context: ScenarioContext,
  dayStarts: readonly SaveTime[],
  entryCount: number
): SaveTime[] {
  const { now, random } = context;
  const instants = Array.from({ length: entryCount }, (_, index) => {
    const { timestamp, localDate } =
      index === 0 ? getDayStart(context, 0) : pickItem(random, dayStarts);
    const offsetMs = pickInteger(random, 0, MAX_OFFSET_MS);
    return { epochMs: Date.parse(timestamp) + offsetMs, localDate };
  });
  return instants
    .sort((a, b) => a.epochMs - b.epochMs)
    .map(({ epochMs, localDate }) => ({
      timestamp: clampTimestamp(epochMs, now),
      localDate,
    }));
}

/** Returns ascending save times, of which the last is today. */
export function listQuarterlySaveTimes(context: ScenarioContext): SaveTime[] {
  const length = YEAR_COUNT * QUARTERS_PER_YEAR;
  const daysPerQuarter = DAYS_PER_YEAR / QUARTERS_PER_YEAR;
  return Array.from({ length }, (_, quartersAgo) =>
    getDayStart(context, Math.round(quartersAgo * daysPerQuarter))
  ).reverse();
}
