import type {
  AssessmentResult,
  AssessmentStatus,
  ResultComparison,
} from '../../domain/assessment';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows } from '../insertRows';

type ResultRow = StoredRow<AssessmentResult, 'answers' | 'facetScores'>;

const COLUMNS = 'id, takenAt, answers, facetScores, recommendedPathId';

function parseRow(row: ResultRow): AssessmentResult {
  return {
    ...row,
    answers: JSON.parse(row.answers),
    facetScores: JSON.parse(row.facetScores),
  };
}

/** Results are immutable, so a stored id is left as it is. */
export function writeAssessmentResults(
  connection: SqlConnection,
  results: readonly AssessmentResult[]
): Promise<void> {
  const rows = results.map(result => ({
    ...result,
    answers: JSON.stringify(result.answers),
    facetScores: JSON.stringify(result.facetScores),
  }));
  return insertRows(connection, 'assessment_results', rows, 'keepStored');
}

/** Returns the newest result first. */
export async function listAssessmentResults(
  connection: SqlConnection
): Promise<AssessmentResult[]> {
  const rows = await connection.selectRows<ResultRow>(
    `SELECT ${COLUMNS} FROM assessment_results ORDER BY takenAt DESC, id`
  );
  return rows.map(parseRow);
}

export async function getResultComparison(
  connection: SqlConnection,
  resultId: string
): Promise<ResultComparison> {
  const rows = await connection.selectRows<ResultRow>(
    `SELECT ${COLUMNS} FROM assessment_results
     WHERE id = ? OR takenAt < (SELECT takenAt FROM assessment_results WHERE id = ?)
     ORDER BY takenAt DESC, id LIMIT 2`,
    [resultId, resultId]
  );
  const [result, previousResult = null] = rows.map(parseRow);
  if (!result) throw new Error(`No assessment result has id ${resultId}`);
  return { result, previousResult };
}

export async function getAssessmentStatus(
  connection: SqlConnection
): Promise<AssessmentStatus> {
  const [row] = await connection.selectRows<{
    latestResult: string | null;
    hasDraft: number;
  }>(
    `SELECT
       (SELECT json_object('id', id, 'takenAt', takenAt, 'recommendedPathId', recommendedPathId)
        FROM assessment_results ORDER BY takenAt DESC, id LIMIT 1) AS latestResult,
       EXISTS (SELECT 1 FROM editor_drafts WHERE editorType = 'assessment') AS hasDraft`
  );
  return {
    latestResult: JSON.parse(row?.latestResult ?? 'null'),
    hasDraft: Boolean(row?.hasDraft),
  };
}
