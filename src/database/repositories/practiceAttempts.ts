import type { PracticeAttempt } from '../../domain/practiceAttempt';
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
