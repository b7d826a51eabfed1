import type { SqlConnection } from './connection';

export async function runTransaction<Result>(
  connection: SqlConnection,
  task: (connection: SqlConnection) => Promise<Result>
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and
    // ROLLBACK fails. The first error is the one to report.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
