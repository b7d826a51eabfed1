import type {
  EditorDraftKey,
  EditorDraftOf,
  EditorRequest,
  EditorType,
} from '../../domain/editorDraft';
import type { SqlConnection, SqlValue, StoredRow } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';
import { RECORD_TABLES } from '../recordTables';

async function selectDrafts<Type extends EditorType>(
  connection: SqlConnection,
  editorType: Type,
  condition: string,
  parameters: SqlValue[] = []
): Promise<EditorDraftOf<Type>[]> {
  const rows = await connection.selectRows<
    StoredRow<EditorDraftOf<Type>, 'form'>
  >(
    `SELECT editorType, recordId, updatedAt, form FROM editor_drafts
     WHERE editorType = ? AND ${condition} ORDER BY updatedAt DESC, recordId`,
    [editorType, ...parameters]
  );
  return rows.map(row => ({ ...row, form: JSON.parse(row.form) }));
}

/** Returns the most recently changed draft first. */
export function listEditorDrafts<Type extends EditorType>(
  connection: SqlConnection,
  editorType: Type
): Promise<EditorDraftOf<Type>[]> {
  return selectDrafts(connection, editorType, 'TRUE');
}

/** Returns the draft that an editor opened with `request` resumes. */
export async function findEditorDraft<Type extends EditorType>(
  connection: SqlConnection,
  editorType: Type,
  { recordId, resumesLatestDraft }: EditorRequest
): Promise<EditorDraftOf<Type> | null> {
  const isNewRecord = `recordId NOT IN (SELECT id FROM ${RECORD_TABLES[editorType]})`;
  const [draft] = resumesLatestDraft
    ? await selectDrafts(connection, editorType, isNewRecord)
    : await selectDrafts(connection, editorType, 'recordId = ?', [recordId]);
  return draft ?? null;
}

export function writeEditorDrafts(
  connection: SqlConnection,
  drafts: readonly EditorDraftOf<EditorType>[],
  policy: ConflictPolicy
): Promise<void> {
  const rows = drafts.map(draft => ({
    ...draft,
    form: JSON.stringify(draft.form),
  }));
  return insertRows(connection, 'editor_drafts', rows, policy);
}

export function deleteEditorDraft(
  connection: SqlConnection,
  { editorType, recordId }: EditorDraftKey
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM editor_drafts WHERE editorType = ? AND recordId = ?',
    [editorType, recordId]
  );
}
