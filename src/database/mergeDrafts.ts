import type { EditorDraft, EditorType } from '../domain/editorDraft';
import type { SessionDraft } from '../domain/sessionRecords';
import type { SqlConnection } from './connection';
import { RECORD_TABLES } from './recordTables';
import { writeEditorDrafts } from './repositories/editorDrafts';
import { getCompletedSessions } from './repositories/sessionCompletions';
import { writeSessionDrafts } from './repositories/sessionDrafts';

/** The SQL expression for the time at which each editor's record was last saved. */
const SAVED_AT_EXPRESSIONS: Record<EditorType, string> = {
  assessment: 'takenAt',
  thoughtRecord: 'updatedAt',
  mood: 'coalesce(updatedAt, at)',
  journal: 'updatedAt',
};

async function hasNewerRecord(
  connection: SqlConnection,
  { editorType, recordId, updatedAt }: EditorDraft
): Promise<boolean> {
  const rows = await connection.selectRows(
    `SELECT 1 FROM ${RECORD_TABLES[editorType]}
     WHERE id = ? AND ${SAVED_AT_EXPRESSIONS[editorType]} > ?`,
    [recordId, updatedAt]
  );
  return rows.length > 0;
}

/** Skips a draft that is older than its stored record. */
export async function mergeEditorDrafts(
  connection: SqlConnection,
  drafts: readonly EditorDraft[]
): Promise<void> {
  const currentDrafts: EditorDraft[] = [];
  for (const draft of drafts) {
    if (!(await hasNewerRecord(connection, draft))) currentDrafts.push(draft);
  }
  await writeEditorDrafts(connection, currentDrafts, 'keepNewer');
}

/** Skips a draft that is older than the latest completion of its session. */
export async function mergeSessionDrafts(
  connection: SqlConnection,
  drafts: readonly SessionDraft[]
): Promise<void> {
  const completedSessions = await getCompletedSessions(connection);
  const currentDrafts = drafts.filter(({ sessionId, updatedAt }) => {
    const completedAt = completedSessions[sessionId]?.completedAt;
    return completedAt === undefined || updatedAt >= completedAt;
  });
  await writeSessionDrafts(connection, currentDrafts, 'keepNewer');
}
