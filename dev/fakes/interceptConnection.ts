import type { SqlConnection } from '../../src/database/connection';

/** Awaits `beforeStatement` ahead of each statement. If it throws, the statement fails. */
export function interceptConnection(
  connection: SqlConnection,
  beforeStatement: (sql: string) => void | Promise<void>
): SqlConnection {
  return {
    async executeScript(script) {
      await beforeStatement(script);
      return connection.executeScript(script);
    },
    async runStatement(sql, parameters) {
      await beforeStatement(sql);
      return connection.runStatement(sql, parameters);
    },
    async selectRows(sql, parameters) {
      await beforeStatement(sql);
      return connection.selectRows(sql, parameters);
    },
  };
}
