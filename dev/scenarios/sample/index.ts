import type { UserRecords } from '../../../src/domain/userRecords';
import { createScenarioContext } from '../context';
import { createAssessmentResults } from './assessmentResults';
import { createFavouriteQuotes } from './favouriteQuotes';
import { createJournalEntries } from './journalEntries';
import { createMoodEntries } from './moodEntries';
import { createPracticeAttempts } from './practiceAttempts';
import { createSessionCompletions } from './sessionCompletions';
import { createThoughtRecords } from './thoughtRecords';

const SEED = 314_159_265;

/**
 * Creates three months of one fictional user's records, ending at `now`.
 * The `daysAgo` values in `data/` determine the streaks: 0 to 11 is the current
 * streak, 43 to 63 is the best streak, and 36 to 42 has no records.
 */
export function createSampleRecords(now: Date, timeZone: string): UserRecords {
  const context = createScenarioContext(now, timeZone, SEED);
  return {
    assessmentResults: createAssessmentResults(context),
    sessionCompletions: createSessionCompletions(context),
    sessionDrafts: [],
    thoughtRecords: createThoughtRecords(context),
    moodEntries: createMoodEntries(context),
    journalEntries: createJournalEntries(context),
    favouriteQuotes: createFavouriteQuotes(context),
    practiceAttempts: createPracticeAttempts(context),
    editorDrafts: [],
  };
}
