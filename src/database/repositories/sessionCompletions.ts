import type { CompletedSessions } from '../../domain/pathProgress';
import type { SessionCompletion } from '../../domain/sessionRecords';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows } from '../insertRows';

type CompletionRow = StoredRow<SessionCompletion, 'answers'>;

const COLUMNS = 'id, sessionId, completedAt, localDate, answers';

function parseRow(row: CompletionRow): SessionCompletion {
  return { ...row, answers: JSON.parse(row.answers) };
}

/** Completions have no `updatedAt`, so a stored id is left as it is. */
export function writeSessionCompletions(
  connection: SqlConnection,
  completions: readonly SessionCompletion[]
): Promise<void> {
  const rows = completions.map(completion => ({
    ...completion,
    answers: JSON.stringify(completion.answers),
  }));
  return insertRows(connection, 'session_completions', rows, 'keepStored');
}

export async function getCompletedSessions(
  connection: SqlConnection
): Promise<CompletedSessions> {
  // With max(), SQLite takes the bare column localDate from the maximal row.
  const rows = await connection.selectRows<
    Pick<SessionCompletion, 'sessionId' | 'completedAt' | 'localDate'>
  >(
    `SELECT sessionId, max(completedAt) AS completedAt, localDate
     FROM session_completions GROUP BY sessionId`
  );
  return Object.fromEntries(
    rows.map(({ sessionId, ...completion }) => [sessionId, completion])
  );
}

export async function listSessionCompletions(
  connection: SqlConnection
): Promise<SessionCompletion[]> {
  const rows = await connection.selectRows<CompletionRow>(
    `SELECT ${COLUMNS} FROM session_completions ORDER BY completedAt, id`
  );
  return rows.map(parseRow);
}
