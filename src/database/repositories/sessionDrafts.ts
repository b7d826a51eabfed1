import type { SessionDraft } from '../../domain/sessionRecords';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';

type DraftRow = StoredRow<SessionDraft, 'answers'>;

const COLUMNS = 'sessionId, stepIndex, answers, updatedAt';

function parseRow(row: DraftRow): SessionDraft {
  return { ...row, answers: JSON.parse(row.answers) };
}

export function writeSessionDrafts(
  connection: SqlConnection,
  drafts: readonly SessionDraft[],
  policy: ConflictPolicy
): Promise<void> {
  const rows = drafts.map(draft => ({
    ...draft,
    answers: JSON.stringify(draft.answers),
  }));
  return insertRows(connection, 'session_drafts', rows, policy);
}

export async function getSessionDraft(
  connection: SqlConnection,
  sessionId: string
): Promise<SessionDraft | null> {
  const [row] = await connection.selectRows<DraftRow>(
    `SELECT ${COLUMNS} FROM session_drafts WHERE sessionId = ?`,
    [sessionId]
  );
  return row ? parseRow(row) : null;
}

export function deleteSessionDraft(
  connection: SqlConnection,
  sessionId: string
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM session_drafts WHERE sessionId = ?',
    [sessionId]
  );
}

export async function listStartedSessionIds(
  connection: SqlConnection
): Promise<string[]> {
  const rows = await connection.selectRows<{ sessionId: string }>(
    'SELECT sessionId FROM session_drafts'
  );
  return rows.map(row => row.sessionId);
}

export async function listSessionDrafts(
  connection: SqlConnection
): Promise<SessionDraft[]> {
  const rows = await connection.selectRows<DraftRow>(
    `SELECT ${COLUMNS} FROM session_drafts ORDER BY sessionId`
  );
  return rows.map(parseRow);
}
