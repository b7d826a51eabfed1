import type { SqlConnection } from './connection';

/** Reads the table names from the schema, so that a new table cannot be missed. */
export async function emptyAllTables(connection: SqlConnection): Promise<void> {
  const tables = await connection.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'"
  );
  for (const { name } of tables) {
    await connection.runStatement(`DELETE FROM ${name}`);
  }
}
