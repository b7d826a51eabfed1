import type { AssessmentResult } from '../../domain/assessment';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows } from '../insertRows';

type ResultRow = StoredRow<AssessmentResult, 'answers' | 'facetScores'>;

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
    `SELECT id, takenAt, answers, facetScores, recommendedPathId
     FROM assessment_results ORDER BY takenAt DESC, id`
  );
  return rows.map(row => ({
    ...row,
    answers: JSON.parse(row.answers),
    facetScores: JSON.parse(row.facetScores),
  }));
}
