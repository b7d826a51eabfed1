import type { ThoughtRecordStatistics } from '../../domain/activityStatistics';
import type { SqlConnection } from '../connection';

export async function getThoughtRecordStatistics(
  connection: SqlConnection
): Promise<ThoughtRecordStatistics> {
  // An emotion that was not re-rated yields NULL, which avg() skips.
  const [row] = await connection.selectRows<ThoughtRecordStatistics>(
    `SELECT
       count(*) FILTER (WHERE status = 'complete') AS completeCount,
       count(*) FILTER (WHERE status = 'draft') AS draftCount,
       (SELECT round(avg((value ->> 'after') - (value ->> 'before')))
        FROM thought_records, json_each(emotions)
        WHERE status = 'complete') AS meanIntensityChange
     FROM thought_records`
  );
  if (!row)
    throw new Error('Expected one row from the thought_records aggregate');
  return row;
}
