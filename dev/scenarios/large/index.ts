import type { SaveTime } from '../../../src/domain/fieldSchemas';
import type { UserRecords } from '../../../src/domain/userRecords';
import { createScenarioContext } from '../context';
import type { Random } from '../random';
import { createAssessmentResult } from './assessmentResult';
import { createJournalEntry } from './journalEntry';
import { createMoodEntry } from './moodEntry';
import { createPracticeAttempt } from './practiceAttempt';
import {
  listQuarterlySaveTimes,
  pickActiveDayStarts,
  pickSaveTimes,
} from './saveTimes';
import { createSessionCompletion } from './sessionCompletion';
import { createThoughtRecord } from './thoughtRecord';

const SEED = 271_828_182;

/**
 * Creates ten years of generated records, ending at `now`: one assessment result
 * per quarter, and `entryCount` records in each other non-empty collection.
 */
export function createLargeRecords(
  now: Date,
  timeZone: string,
  entryCount = 10_000
): UserRecords {
  const context = createScenarioContext(now, timeZone, SEED);
  const dayStarts = pickActiveDayStarts(context);

  function createCollection<Entry>(
    createEntry: (random: Random, saveTime: SaveTime) => Entry
  ): Entry[] {
    return pickSaveTimes(context, dayStarts, entryCount).map(saveTime =>
      createEntry(context.random, saveTime)
    );
  }

  return {
    assessmentResults: listQuarterlySaveTimes(context).map(saveTime =>
      createAssessmentResult(context.random, saveTime)
    ),
    sessionCompletions: createCollection(createSessionCompletion),
    sessionDrafts: [],
    thoughtRecords: createCollection(createThoughtRecord),
    moodEntries: createCollection(createMoodEntry),
    journalEntries: createCollection(createJournalEntry),
    favouriteQuotes: [],
    practiceAttempts: createCollection(createPracticeAttempt),
    editorDrafts: [],
  };
}
