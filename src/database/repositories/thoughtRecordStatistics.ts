import type { ThoughtRecordStatistics } from '../../domain/activityStatistics';
import type { SqlConnection } from '../connection';

export async function getThoughtRecordStatistics(
  connection: SqlConnection
): Promise<ThoughtRecordStatistics> {
  // With no re-rated emotion, the division yields NULL.
  const [row] = await connection.selectRows<ThoughtRecordStatistics>(
    `SELECT
       count(*) FILTER (WHERE status = 'complete') AS completeCount,
       count(*) FILTER (WHERE status = 'draft') AS draftCount,
       round(
         total(intensityChangeSum) FILTER (WHERE status = 'complete')
           / total(reratedCount) FILTER (WHERE status = 'complete')
       ) AS meanIntensityChange
     FROM thought_records`
  );
  if (!row)
    throw new Error('Expected one row from the thought_records aggregate');
  return row;
}
