import {
  DISTORTION_IDS,
  type DistortionCounts,
  type DistortionId,
} from '../../domain/distortion';
import type { SqlConnection } from '../connection';

type CountRow = Record<DistortionId | 'recordCount', number>;

/** Matches the quoted id in the JSON text, which avoids parsing it for each row. */
function buildDistortionCondition(distortionId: DistortionId): string {
  return `instr(distortionIds, '"${distortionId}"')`;
}

export async function getDistortionCounts(
  connection: SqlConnection
): Promise<DistortionCounts> {
  const countColumns = DISTORTION_IDS.map(
    id => `count(*) FILTER (WHERE ${buildDistortionCondition(id)}) AS "${id}"`
  );
  const [row] = await connection.selectRows<CountRow>(
    `SELECT count(*) AS recordCount, ${countColumns.join(', ')}
     FROM thought_records`
  );
  // An aggregate without GROUP BY returns exactly one row.
  const { recordCount, ...countsById } = row as CountRow;
  return { recordCount, countsById };
}
