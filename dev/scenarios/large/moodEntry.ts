import moodTags from '../../../src/content/moodTags.json';
import type { SaveTime } from '../../../src/domain/fieldSchemas';
import { MOODS, type MoodEntry } from '../../../src/domain/moodEntry';
import {
  createUuid,
  pickBoolean,
  pickDistinctItems,
  pickItem,
  type Random,
} from '../random';
import { createSentence } from './text';

export function createMoodEntry(
  random: Random,
  { timestamp, localDate }: SaveTime
): MoodEntry {
  const hasTags = pickBoolean(random, 0.8);
  const hasNote = pickBoolean(random, 0.3);
  return {
    id: createUuid(random),
    mood: pickItem(random, MOODS),
    tags: hasTags ? pickDistinctItems(random, moodTags, 3) : [],
    note: hasNote ? createSentence(random) : null,
    at: timestamp,
    updatedAt: null,
    localDate,
  };
}
