import {
  EXPORT_SCHEMA_VERSION,
  type ExportDocument,
} from '../domain/exportFormat';
import type { SqlConnection } from './connection';
import { clampDraftTimes } from './draftVersions';
import { listActivityDays } from './repositories/activityDays';
import { listAssessmentResults } from './repositories/assessmentResults';
import { listEditorDrafts } from './repositories/editorDrafts';
import { listFavouriteQuotes } from './repositories/favouriteQuotes';
import { listJournalEntries } from './repositories/journalEntries';
import { listMoodEntries } from './repositories/moodEntries';
import { listPracticeAttempts } from './repositories/practiceAttempts';
import { listSessionCompletions } from './repositories/sessionCompletions';
import { listSessionDrafts } from './repositories/sessionDrafts';
import { getSettings } from './repositories/settings';
import { listThoughtRecords } from './repositories/thoughtRecords';
import { getWidgetConfig } from './repositories/widgetConfig';

/** Reads every table. Run it as one database task, so that no write falls between two tables. */
export async function readExportDocument(
  connection: SqlConnection,
  exportedAt: string
): Promise<ExportDocument> {
  const sessionDrafts = await listSessionDrafts(connection);
  const editorDrafts = [
    ...(await listEditorDrafts(connection, 'assessment')),
    ...(await listEditorDrafts(connection, 'thoughtRecord')),
    ...(await listEditorDrafts(connection, 'mood')),
    ...(await listEditorDrafts(connection, 'journal')),
  ];
  return {
    schemaVersion: EXPORT_SCHEMA_VERSION,
    exportedAt,
    settings: await getSettings(connection, exportedAt),
    widgetConfig: await getWidgetConfig(connection),
    assessmentResults: await listAssessmentResults(connection),
    sessionCompletions: await listSessionCompletions(connection),
    sessionDrafts: await clampDraftTimes(connection, sessionDrafts),
    thoughtRecords: await listThoughtRecords(connection),
    moodEntries: await listMoodEntries(connection),
    journalEntries: await listJournalEntries(connection),
    favouriteQuotes: await listFavouriteQuotes(connection),
    activityDays: await listActivityDays(connection),
    practiceAttempts: await listPracticeAttempts(connection),
    editorDrafts: await clampDraftTimes(connection, editorDrafts),
  };
}
