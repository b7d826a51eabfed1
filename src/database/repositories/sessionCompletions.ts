import { SESSIONS } from '../../content/paths';
import type { Page } from '../../domain/page';
import type { CompletedSessions } from '../../domain/pathProgress';
import type {
  AnswersBySessionId,
  LatestCompletion,
  SessionCompletion,
} from '../../domain/sessionRecords';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows } from '../insertRows';
import { recomputeActivityDays } from './activityDays';
import { deleteSessionDraft } from './sessionDrafts';

type CompletionRow = StoredRow<SessionCompletion, 'answers'>;

const COLUMNS = 'id, sessionId, completedAt, localDate, answers';
const PAGE_SIZE = 10;

function parseRow(row: CompletionRow): SessionCompletion {
  return { ...row, answers: JSON.parse(row.answers) };
}

/** Selects the latest row that meets `condition` for each session id in a bound JSON array. */
function buildLatestCondition(condition: string): string {
  return `rowid IN (
    SELECT (
      SELECT rowid FROM session_completions
      WHERE sessionId = requested.value AND ${condition}
      ORDER BY completedAt DESC LIMIT 1
    ) FROM json_each(?) AS requested
  )`;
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

/** Writes `completion`, clears the session's draft and recomputes its activity day. */
export async function saveSessionCompletion(
  connection: SqlConnection,
  completion: SessionCompletion
): Promise<void> {
  await writeSessionCompletions(connection, [completion]);
  await deleteSessionDraft(connection, completion.sessionId);
  await recomputeActivityDays(connection, [completion.localDate]);
}

/** Keeps the completions themselves, so progress and the streak do not change. */
export function clearSessionAnswers(
  connection: SqlConnection,
  sessionId: string
): Promise<void> {
  return connection.runStatement(
    "UPDATE session_completions SET answers = '{}' WHERE sessionId = ?",
    [sessionId]
  );
}

export async function getCompletedSessions(
  connection: SqlConnection
): Promise<CompletedSessions> {
  // One index lookup per session, where GROUP BY would scan every completion.
  const rows = await connection.selectRows<
    Pick<SessionCompletion, 'sessionId' | 'completedAt' | 'localDate'>
  >(
    `SELECT sessionId, completedAt, localDate FROM session_completions
     WHERE ${buildLatestCondition('TRUE')}`,
    [JSON.stringify(SESSIONS.map(session => session.id))]
  );
  return Object.fromEntries(
    rows.map(({ sessionId, ...completion }) => [sessionId, completion])
  );
}

export async function getLatestCompletion(
  connection: SqlConnection,
  sessionId: string
): Promise<LatestCompletion | null> {
  const [latestRow, earlierRow] = await connection.selectRows<CompletionRow>(
    `SELECT ${COLUMNS} FROM session_completions WHERE sessionId = ?
     ORDER BY completedAt DESC LIMIT 2`,
    [sessionId]
  );
  if (!latestRow) return null;
  return {
    answers: parseRow(latestRow).answers,
    isRepeat: earlierRow !== undefined,
  };
}

/** Skips a completion without answers, so a repeat left blank hides no earlier ones. */
export async function getLatestAnswers(
  connection: SqlConnection,
  sessionIds: readonly string[]
): Promise<AnswersBySessionId> {
  const rows = await connection.selectRows<CompletionRow>(
    `SELECT ${COLUMNS} FROM session_completions
     WHERE ${buildLatestCondition("answers <> '{}'")}`,
    [JSON.stringify(sessionIds)]
  );
  return Object.fromEntries(
    rows.map(parseRow).map(({ sessionId, answers }) => [sessionId, answers])
  );
}

/** Selects one keyset page of a session's completions, newest first. */
export async function getCompletionPage(
  connection: SqlConnection,
  sessionId: string,
  cursor: string | null
): Promise<Page<SessionCompletion>> {
  const rows = await connection.selectRows<CompletionRow>(
    `SELECT ${COLUMNS} FROM session_completions
     WHERE sessionId = ? AND (? IS NULL OR completedAt || id < ?)
     ORDER BY completedAt DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
    [sessionId, cursor, cursor]
  );
  const cursorRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(parseRow),
    nextCursor: cursorRow ? cursorRow.completedAt + cursorRow.id : null,
  };
}

export async function listSessionCompletions(
  connection: SqlConnection
): Promise<SessionCompletion[]> {
  const rows = await connection.selectRows<CompletionRow>(
    `SELECT ${COLUMNS} FROM session_completions ORDER BY completedAt, id`
  );
  return rows.map(parseRow);
}
