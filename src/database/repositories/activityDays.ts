import type { ActivityCountsByDate, ActivityDay } from '../../domain/activity';
import type { DateRange } from '../../domain/heatMap';
import type { LocalDate } from '../../domain/localDate';
import type { SqlConnection, StoredRow } from '../connection';

/** Builds a query for the `localDate` and `kind` of each record that counts for the streak. */
function buildCountedRecordsQuery(dateCondition: string): string {
  return `SELECT localDate, 'session' AS kind FROM session_completions
      WHERE ${dateCondition}
    UNION ALL SELECT localDate, 'mood' FROM mood_entries
      WHERE ${dateCondition}
    UNION ALL SELECT localDate, 'thought' FROM thought_records
      WHERE ${dateCondition} AND status = 'complete'
    UNION ALL SELECT localDate, 'journal' FROM journal_entries
      WHERE ${dateCondition}`;
}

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
     SELECT localDate, json_group_array(DISTINCT kind ORDER BY kind)
     FROM (${buildCountedRecordsQuery('localDate IN dates')})
     GROUP BY localDate`,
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

export async function countActivityByDate(
  connection: SqlConnection,
  { startDate, endDate }: DateRange
): Promise<ActivityCountsByDate> {
  const rows = await connection.selectRows<{ date: LocalDate; counts: string }>(
    `SELECT localDate AS date, json_group_object(kind, recordCount) AS counts
     FROM (
       SELECT localDate, kind, count(*) AS recordCount
       FROM (${buildCountedRecordsQuery('localDate BETWEEN ?1 AND ?2')})
       GROUP BY localDate, kind
     ) GROUP BY localDate`,
    [startDate, endDate]
  );
  return Object.fromEntries(
    rows.map(row => [row.date, JSON.parse(row.counts)])
  );
}

export async function listActivityDays(
  connection: SqlConnection
): Promise<ActivityDay[]> {
  const rows = await connection.selectRows<StoredRow<ActivityDay, 'kinds'>>(
    'SELECT date, kinds FROM activity_days ORDER BY date'
  );
  return rows.map(row => ({ ...row, kinds: JSON.parse(row.kinds) }));
}
