import type { PracticeAttempt } from '../../domain/practiceAttempt';
import type { PracticeHistory } from '../../domain/practiceHistory';
import type { SqlConnection } from '../connection';
import { insertRows } from '../insertRows';

type AttemptRow = Omit<PracticeAttempt, 'isCorrect'> & { isCorrect: number };

/** Attempts are immutable, so a stored id is left as it is. */
export function writePracticeAttempts(
  connection: SqlConnection,
  attempts: readonly PracticeAttempt[]
): Promise<void> {
  const rows = attempts.map(attempt => ({
    ...attempt,
    isCorrect: Number(attempt.isCorrect),
  }));
  return insertRows(connection, 'practice_attempts', rows, 'keepStored');
}

export async function listPracticeAttempts(
  connection: SqlConnection
): Promise<PracticeAttempt[]> {
  const rows = await connection.selectRows<AttemptRow>(
    `SELECT id, itemId, answerId, isCorrect, answeredAt
     FROM practice_attempts ORDER BY answeredAt, id`
  );
  return rows.map(row => ({ ...row, isCorrect: Boolean(row.isCorrect) }));
}

export async function getPracticeHistory(
  connection: SqlConnection
): Promise<PracticeHistory> {
  // SQLite takes the bare column `isCorrect` from the row that has the maximum.
  const rows = await connection.selectRows<
    Pick<AttemptRow, 'itemId' | 'isCorrect'>
  >(
    `SELECT itemId, isCorrect, max(answeredAt) AS lastAnsweredAt
     FROM practice_attempts GROUP BY itemId ORDER BY lastAnsweredAt`
  );
  return rows.map(row => ({
    itemId: row.itemId,
    isCorrect: Boolean(row.isCorrect),
  }));
}
