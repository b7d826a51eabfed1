import type { UserRecords } from '../domain/userRecords';
import type { SqlConnection } from './connection';
import { mergeDrafts } from './draftVersions';
import {
  listActiveDates,
  recomputeActivityDays,
} from './repositories/activityDays';
import { writeAssessmentResults } from './repositories/assessmentResults';
import { writeEditorDrafts } from './repositories/editorDrafts';
import { writeFavouriteQuotes } from './repositories/favouriteQuotes';
import { writeJournalEntries } from './repositories/journalEntries';
import { writeMoodEntries } from './repositories/moodEntries';
import { writePracticeAttempts } from './repositories/practiceAttempts';
import { writeSessionCompletions } from './repositories/sessionCompletions';
import { writeSessionDrafts } from './repositories/sessionDrafts';
import { writeThoughtRecords } from './repositories/thoughtRecords';

/** Merges `records` by id. The newer `updatedAt` wins; without one, the stored row stays. */
export async function mergeUserRecords(
  connection: SqlConnection,
  records: UserRecords
): Promise<void> {
  await writeAssessmentResults(connection, records.assessmentResults);
  await writeSessionCompletions(connection, records.sessionCompletions);
  await writeThoughtRecords(connection, records.thoughtRecords, 'keepNewer');
  await writeMoodEntries(connection, records.moodEntries, 'keepNewer');
  await writeJournalEntries(connection, records.journalEntries, 'keepNewer');
  await writeFavouriteQuotes(connection, records.favouriteQuotes);
  await writePracticeAttempts(connection, records.practiceAttempts);
  // Drafts follow the records, because each is compared with its merged record.
  await mergeDrafts(connection, records.sessionDrafts, writeSessionDrafts);
  await mergeDrafts(connection, records.editorDrafts, writeEditorDrafts);

  const incomingDates = [
    ...records.sessionCompletions,
    ...records.thoughtRecords,
    ...records.moodEntries,
    ...records.journalEntries,
  ].map(record => record.localDate);
  // A replaced record can leave its date: a draft completed on two phones has two.
  const storedDates = await listActiveDates(connection);
  await recomputeActivityDays(connection, [...storedDates, ...incomingDates]);
}
