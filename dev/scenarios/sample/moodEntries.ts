import * as v from 'valibot';

import { getWeekday, type Weekday } from '../../../src/domain/localDate';
import {
  moodEntrySchema,
  type Mood,
  type MoodEntry,
} from '../../../src/domain/moodEntry';
import { resolveSaveTime, type ScenarioContext } from '../context';
import { createUuid } from '../random';
import entries from './data/moodEntries.json';

const MONDAY: Weekday = 1;
const LOWERED_MOODS: Record<Mood, Mood> = { 1: 1, 2: 2, 3: 2, 4: 3, 5: 3 };

/** Removes `note`, which describes the original mood. */
function lowerMood(entry: MoodEntry): MoodEntry {
  return {
    ...entry,
    mood: LOWERED_MOODS[entry.mood],
    tags: ['Work'],
    note: null,
  };
}

/** Mondays have the lowest mean mood, whichever weekday `context.today` is. */
export function createMoodEntries(context: ScenarioContext): MoodEntry[] {
  return entries.map(entry => {
    const { timestamp, localDate } = resolveSaveTime(context, entry);
    const moodEntry = v.parse(moodEntrySchema, {
      ...entry,
      id: createUuid(context.random),
      at: timestamp,
      localDate,
    });
    return getWeekday(localDate) === MONDAY ? lowerMood(moodEntry) : moodEntry;
  });
}
