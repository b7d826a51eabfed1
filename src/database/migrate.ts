import type { SqlConnection } from './connection';
import { MIGRATIONS } from './migrations';
import { runTransaction } from './transaction';

export const NEWER_DATABASE_ERROR_NAME = 'NewerDatabaseError';

class NewerDatabaseError extends Error {
  override name = NEWER_DATABASE_ERROR_NAME;
}

/** Applies each pending migration in its own transaction. Never writes to a newer database. */
export async function migrateDatabase(
  connection: SqlConnection
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>(
    'PRAGMA user_version'
  );
  const userVersion = row?.user_version ?? 0;
  if (userVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(
      `Unsupported user_version ${userVersion}: expected at most ${MIGRATIONS.length}`
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < userVersion) continue;
    await runTransaction(connection, async () => {
      await connection.executeScript(migration);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
