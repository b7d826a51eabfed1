import type { SqlConnection, SqlValue } from './connection';

/**
 * What happens when a row's key exists. `keepNewer` compares `updatedAt`, and
 * treats a null value as older than any other. `overwrite` never decreases it.
 */
export type ConflictPolicy = 'overwrite' | 'keepNewer' | 'keepStored';

// Each statement is a round trip to the native module, so rows are batched.
const BATCH_SIZE = 100;

// An edit made after the clock is set back must still be newer than the version
// it replaces, or restoring an earlier export would undo it.
const NEXT_UPDATED_AT = `CASE WHEN excluded.updatedAt < updatedAt
  THEN strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds')
  ELSE excluded.updatedAt END`;

function buildAssignment(column: string): string {
  const value = column === 'updatedAt' ? NEXT_UPDATED_AT : `excluded.${column}`;
  return `${column} = ${value}`;
}

function buildConflictAction(
  columns: readonly string[],
  policy: ConflictPolicy
): string {
  const update = `UPDATE SET ${columns.map(buildAssignment).join(', ')}`;
  switch (policy) {
    case 'overwrite':
      return update;
    case 'keepNewer':
      return `${update} WHERE excluded.updatedAt > coalesce(updatedAt, '')`;
    case 'keepStored':
      return 'NOTHING';
  }
}

/** `tableName` and the keys of `rows` enter the SQL text; only values are bound. */
export async function insertRows(
  connection: SqlConnection,
  tableName: string,
  rows: readonly Record<string, SqlValue>[],
  policy: ConflictPolicy
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const rowPlaceholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    await connection.runStatement(
      `INSERT INTO ${tableName} (${columns.join(', ')})
       VALUES ${batch.map(() => rowPlaceholders).join(', ')}
       ON CONFLICT DO ${buildConflictAction(columns, policy)}`,
      batch.flatMap(row => columns.map(column => row[column] ?? null))
    );
  }
}
