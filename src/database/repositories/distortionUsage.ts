import {
  DISTORTION_IDS,
  type BalancedThoughtListItem,
  type DistortionCounts,
  type DistortionId,
} from '../../domain/distortion';
import { createExcerpt } from '../../domain/excerpt';
import type { Page } from '../../domain/page';
import type { SqlConnection } from '../connection';
import { selectPage, type PageRequest } from '../selectPage';

type CountRow = Record<DistortionId | 'recordCount', number>;
type BalancedThoughtRow = Record<
  'id' | 'balancedThought' | 'localDate',
  string
>;

/** Matches the quoted id in the JSON text, which avoids parsing it for each row. */
function buildDistortionCondition(distortionId: DistortionId): string {
  return `instr(distortionIds, '"${distortionId}"')`;
}

export async function getDistortionCounts(
  connection: SqlConnection
): Promise<DistortionCounts> {
  const countColumns = DISTORTION_IDS.map(
    id =>
      `total(groupSize) FILTER (WHERE ${buildDistortionCondition(id)}) AS "${id}"`
  );
  const [row] = await connection.selectRows<CountRow>(
    `SELECT total(groupSize) AS recordCount, ${countColumns.join(', ')} FROM (
       SELECT distortionIds, count(*) AS groupSize
       FROM thought_records GROUP BY distortionIds
     )`
  );
  // An aggregate without GROUP BY returns exactly one row.
  const { recordCount, ...countsById } = row as CountRow;
  return { recordCount, countsById };
}

export function getBalancedThoughtPage(
  connection: SqlConnection,
  distortionId: DistortionId,
  request: PageRequest
): Promise<Page<BalancedThoughtListItem>> {
  return selectPage(
    connection,
    `SELECT sortKey, id, balancedThought, localDate FROM (
       SELECT * FROM thought_records
       WHERE status = 'complete' AND ${buildDistortionCondition(distortionId)}
     )`,
    request,
    ({ id, balancedThought, localDate }: BalancedThoughtRow) => ({
      id,
      excerpt: createExcerpt(balancedThought),
      localDate,
    })
  );
}
