import { interceptConnection } from '../../dev/fakes/interceptConnection';
import { createDatabase } from '../../src/database/database';
import { mergeUserRecords } from '../../src/database/mergeUserRecords';
import { buildUserRecords } from './builders';
import { openNodeConnection } from './nodeSqlite';

/** The app's `Database` on real SQLite, with a statement log and failure injection. */
export function createTestDatabase(filePath?: string) {
  const rawConnection = openNodeConnection(filePath);
  const statements: string[] = [];
  let shouldFail = null;

  const database = createDatabase(async () =>
    interceptConnection(rawConnection, sql => {
      statements.push(sql);
      if (!shouldFail?.(sql)) return;
      shouldFail = null;
      throw new Error(`Injected failure of statement: ${sql}`);
    })
  );

  return {
    ...database,
    statements,
    closeConnection: rawConnection.closeConnection,
    /** Fails the next statement that `matcher`, a RegExp or a predicate, accepts. */
    failOnce(matcher) {
      shouldFail =
        matcher instanceof RegExp ? sql => matcher.test(sql) : matcher;
    },
    /** Bypasses the queue, the log and failure injection. */
    selectRows: (sql, parameters?) => rawConnection.selectRows(sql, parameters),
    insertRecords: records =>
      database.runWrite(connection =>
        mergeUserRecords(connection, buildUserRecords(records))
      ),
  };
}
