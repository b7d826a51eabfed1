import type { ActivityDay } from '../../domain/activity';
import type { LocalDate } from '../../domain/localDate';
import type { SqlConnection, StoredRow } from '../connection';

/** Recomputes `dates` from the records. Call it in the transaction that changes them. */
export async function recomputeActivityDays(
  connection: SqlConnection,
  dates: readonly (LocalDate | null)[]
): Promise<void> {
  const datesJson = JSON.stringify([...new Set(dates)]);
  await connection.runStatement(
    'DELETE FROM activity_days WHERE date IN (SELECT value FROM json_each(?))',
    [datesJson]
  );
  await connection.runStatement(
    `INSERT INTO activity_days (date, kinds)
     WITH dates AS (SELECT value FROM json_each(?))
     SELECT localDate, json_group_array(kind ORDER BY kind) FROM (
       SELECT localDate, 'session' AS kind FROM session_completions
         WHERE localDate IN dates
       UNION SELECT localDate, 'mood' FROM mood_entries
         WHERE localDate IN dates
       UNION SELECT localDate, 'thought' FROM thought_records
         WHERE localDate IN dates AND status = 'complete'
       UNION SELECT localDate, 'journal' FROM journal_entries
         WHERE localDate IN dates
     ) GROUP BY localDate`,
    [datesJson]
  );
}

/** Returns the dates in ascending order. */
export async function listActiveDates(
  connection: SqlConnection
): Promise<LocalDate[]> {
  // One JSON value crosses the native boundary much faster than thousands of rows.
  const [row] = await connection.selectRows<{ dates: string }>(
    `SELECT json_group_array(date) AS dates
     FROM (SELECT date FROM activity_days ORDER BY date)`
  );
  return JSON.parse(row?.dates ?? '[]');
}

export async function listActivityDays(
  connection: SqlConnection
): Promise<ActivityDay[]> {
  const rows = await connection.selectRows<StoredRow<ActivityDay, 'kinds'>>(
    'SELECT date, kinds FROM activity_days ORDER BY date'
  );
  return rows.map(row => ({ ...row, kinds: JSON.parse(row.kinds) }));
}
