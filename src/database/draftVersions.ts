import type { EditorDraft, EditorType } from '../domain/editorDraft';
import type { SessionDraft } from '../domain/sessionRecords';
import type { SqlConnection } from './connection';
import type { ConflictPolicy } from './insertRows';
import { RECORD_TABLES } from './recordTables';

type AnyDraft = EditorDraft | SessionDraft;

/** The SQL expression for the time at which each editor's record was last saved. */
const SAVED_AT_EXPRESSIONS: Record<EditorType, string> = {
  assessment: 'takenAt',
  thoughtRecord: 'updatedAt',
  mood: 'coalesce(updatedAt, at)',
  journal: 'updatedAt',
};

/** Returns when the record or session of `draft` was last saved, or `null` if it never was. */
async function getSavedAt(
  connection: SqlConnection,
  draft: AnyDraft
): Promise<string | null> {
  type Row = { savedAt: string | null };
  const [row] =
    'sessionId' in draft
      ? await connection.selectRows<Row>(
          'SELECT max(completedAt) AS savedAt FROM session_completions WHERE sessionId = ?',
          [draft.sessionId]
        )
      : await connection.selectRows<Row>(
          `SELECT ${SAVED_AT_EXPRESSIONS[draft.editorType]} AS savedAt
           FROM ${RECORD_TABLES[draft.editorType]} WHERE id = ?`,
          [draft.recordId]
        );
  return row?.savedAt ?? null;
}

/**
 * Raises each `updatedAt` to at least the save time of the draft's record. A draft
 * typed after the clock was set back would otherwise be skipped by a restore.
 */
export async function clampDraftTimes<Draft extends AnyDraft>(
  connection: SqlConnection,
  drafts: readonly Draft[]
): Promise<Draft[]> {
  const clampedDrafts: Draft[] = [];
  for (const draft of drafts) {
    const savedAt = await getSavedAt(connection, draft);
    const isOlder = savedAt !== null && draft.updatedAt < savedAt;
    clampedDrafts.push(isOlder ? { ...draft, updatedAt: savedAt } : draft);
  }
  return clampedDrafts;
}

/** Skips a draft that is older than its stored record. */
export async function mergeDrafts<Draft extends AnyDraft>(
  connection: SqlConnection,
  drafts: readonly Draft[],
  writeDrafts: (
    connection: SqlConnection,
    drafts: Draft[],
    policy: ConflictPolicy
  ) => Promise<void>
): Promise<void> {
  for (const draft of drafts) {
    const savedAt = await getSavedAt(connection, draft);
    if (savedAt !== null && draft.updatedAt < savedAt) continue;
    // A clamped `updatedAt` does not show which of two drafts is newer.
    const policy = draft.updatedAt === savedAt ? 'keepStored' : 'keepNewer';
    await writeDrafts(connection, [draft], policy);
  }
}
