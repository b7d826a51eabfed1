import { fromZonedTime } from 'date-fns-tz';

import type { SaveTime } from '../../src/domain/fieldSchemas';
import {
  getLocalDateTime,
  shiftLocalDate,
  type LocalDate,
  type LocalTime,
} from '../../src/domain/localDate';
import { createRandom, type Random } from './random';

export interface ScenarioContext {
  now: Date;
  timeZone: string;
  today: LocalDate;
  random: Random;
}

interface RelativeTime {
  daysAgo: number;
  time: LocalTime;
}

export function createScenarioContext(
  now: Date,
  timeZone: string,
  seed: number
): ScenarioContext {
  const today = getLocalDateTime(now, timeZone).date;
  return { now, timeZone, today, random: createRandom(seed) };
}

/** Returns the timestamp of `epochMs`, or of `now` if that is earlier. */
export function clampTimestamp(epochMs: number, now: Date): string {
  return new Date(Math.min(epochMs, now.getTime())).toISOString();
}

/** A `time` later today resolves to `now`. */
export function resolveSaveTime(
  { now, timeZone, today }: ScenarioContext,
  { daysAgo, time }: RelativeTime
): SaveTime {
  const localDate = shiftLocalDate(today, -daysAgo);
  const instant = fromZonedTime(`${localDate}T${time}`, timeZone);
  return { timestamp: clampTimestamp(instant.getTime(), now), localDate };
}
