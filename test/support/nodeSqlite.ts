import { Database as SqliteDatabase } from 'node-sqlite3-wasm';

import type { SqlConnection } from '../../src/database/connection';

interface NodeConnection extends SqlConnection {
  closeConnection(): void;
}

/** Real SQLite for tests and the benchmark. Without `filePath` it is in memory. */
export function openNodeConnection(filePath?: string): NodeConnection {
  const sqlite = new SqliteDatabase(filePath);
  return {
    executeScript: async script => sqlite.exec(script),
    runStatement: async (sql, parameters) => void sqlite.run(sql, parameters),
    selectRows: async (sql, parameters) => sqlite.all(sql, parameters) as never,
    closeConnection: () => sqlite.close(),
  };
}
