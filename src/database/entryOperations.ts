import type {
  EditorForms,
  EditorRequest,
  EditorState,
  EditorType,
} from '../domain/editorDraft';
import type { LocalDate } from '../domain/localDate';
import type { SqlConnection } from './connection';
import type { ConflictPolicy } from './insertRows';
import { RECORD_TABLES } from './recordTables';
import { recomputeActivityDays } from './repositories/activityDays';
import {
  deleteEditorDraft,
  findEditorDraft,
} from './repositories/editorDrafts';

/** An entry is a record that has an editor and counts for the streak. */
type EntryType = Exclude<EditorType, 'assessment'>;

interface Entry {
  id: string;
  localDate: LocalDate | null;
}

export async function loadEditorState<Type extends EntryType, Entity>(
  connection: SqlConnection,
  editorType: Type,
  request: EditorRequest,
  getEntry: (connection: SqlConnection, id: string) => Promise<Entity | null>
): Promise<EditorState<Entity, EditorForms[Type]>> {
  const draft = await findEditorDraft(connection, editorType, request);
  const recordId = draft?.recordId ?? request.recordId;
  const record = await getEntry(connection, recordId);
  return { recordId, record, draftForm: draft?.form ?? null };
}

/** Writes `entry`, clears its editor draft and recomputes its activity day. */
export async function saveEntry<Entity extends Entry>(
  connection: SqlConnection,
  editorType: EntryType,
  entry: Entity,
  writeEntries: (
    connection: SqlConnection,
    entries: Entity[],
    policy: ConflictPolicy
  ) => Promise<void>
): Promise<Entity> {
  await writeEntries(connection, [entry], 'overwrite');
  await deleteEditorDraft(connection, { editorType, recordId: entry.id });
  await recomputeActivityDays(connection, [entry.localDate]);
  return entry;
}

/** Deletes an entry with its editor draft, and recomputes its activity day. */
export async function deleteEntry(
  connection: SqlConnection,
  editorType: EntryType,
  recordId: string
): Promise<void> {
  const deletedRows = await connection.selectRows<Pick<Entry, 'localDate'>>(
    `DELETE FROM ${RECORD_TABLES[editorType]} WHERE id = ? RETURNING localDate`,
    [recordId]
  );
  await deleteEditorDraft(connection, { editorType, recordId });
  await recomputeActivityDays(
    connection,
    deletedRows.map(row => row.localDate)
  );
}
