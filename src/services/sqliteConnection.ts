import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../database/connection';

const DATABASE_NAME = 'footing.db';

/** Call once per process: a second connection to the file can crash on Android. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: script => database.execAsync(script),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
  };
}
