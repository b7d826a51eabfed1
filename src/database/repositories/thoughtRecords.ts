import type { Page } from '../../domain/page';
import { buildSearchText } from '../../domain/search';
import type { ThoughtRecord } from '../../domain/thoughtRecord';
import {
  createThoughtListItem,
  type ThoughtListItem,
} from '../../domain/thoughtRecordListItem';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';
import { selectPage, type PageRequest } from '../selectPage';

type RecordRow = StoredRow<ThoughtRecord, 'emotions' | 'distortionIds'>;

const COLUMNS = `id, status, situation, automaticThought, emotions, distortionIds,
  evidenceFor, evidenceAgainst, balancedThought, createdAt, updatedAt, localDate`;

function parseRow(row: RecordRow): ThoughtRecord {
  return {
    ...row,
    emotions: JSON.parse(row.emotions),
    distortionIds: JSON.parse(row.distortionIds),
  } as ThoughtRecord;
}

/** Stored so that the statistics parse no JSON. */
function sumIntensityChanges({ emotions }: ThoughtRecord): {
  reratedCount: number;
  intensityChangeSum: number;
} {
  const changes = emotions.flatMap(({ before, after }) =>
    after === null ? [] : after - before
  );
  return {
    reratedCount: changes.length,
    intensityChangeSum: changes.reduce((sum, change) => sum + change, 0),
  };
}

export function writeThoughtRecords(
  connection: SqlConnection,
  records: readonly ThoughtRecord[],
  policy: ConflictPolicy
): Promise<void> {
  const rows = records.map(record => ({
    ...record,
    ...sumIntensityChanges(record),
    emotions: JSON.stringify(record.emotions),
    distortionIds: JSON.stringify(record.distortionIds),
    searchText: buildSearchText([
      record.situation,
      record.automaticThought,
      record.balancedThought,
      record.evidenceFor,
      record.evidenceAgainst,
      ...record.emotions.map(emotion => emotion.name),
    ]),
  }));
  return insertRows(connection, 'thought_records', rows, policy);
}

export async function getThoughtRecord(
  connection: SqlConnection,
  id: string
): Promise<ThoughtRecord | null> {
  const [row] = await connection.selectRows<RecordRow>(
    `SELECT ${COLUMNS} FROM thought_records WHERE id = ?`,
    [id]
  );
  return row ? parseRow(row) : null;
}

export function getThoughtRecordPage(
  connection: SqlConnection,
  request: PageRequest
): Promise<Page<ThoughtListItem>> {
  return selectPage(
    connection,
    `SELECT sortKey, ${COLUMNS} FROM thought_records`,
    request,
    (row: RecordRow) =>
      createThoughtListItem(parseRow(row), request.searchWords)
  );
}

export async function listThoughtRecords(
  connection: SqlConnection
): Promise<ThoughtRecord[]> {
  const rows = await connection.selectRows<RecordRow>(
    `SELECT ${COLUMNS} FROM thought_records ORDER BY sortKey`
  );
  return rows.map(parseRow);
}
