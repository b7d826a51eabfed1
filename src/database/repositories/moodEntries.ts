import type { MoodEntry } from '../../domain/moodEntry';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';

type EntryRow = StoredRow<MoodEntry, 'tags'>;

const COLUMNS = 'id, mood, tags, note, at, updatedAt, localDate';

function parseRow(row: EntryRow): MoodEntry {
  return { ...row, tags: JSON.parse(row.tags) };
}

export function writeMoodEntries(
  connection: SqlConnection,
  entries: readonly MoodEntry[],
  policy: ConflictPolicy
): Promise<void> {
  const rows = entries.map(entry => ({
    ...entry,
    tags: JSON.stringify(entry.tags),
  }));
  return insertRows(connection, 'mood_entries', rows, policy);
}

export async function getMoodEntry(
  connection: SqlConnection,
  id: string
): Promise<MoodEntry | null> {
  const [row] = await connection.selectRows<EntryRow>(
    `SELECT ${COLUMNS} FROM mood_entries WHERE id = ?`,
    [id]
  );
  return row ? parseRow(row) : null;
}

export async function listMoodEntries(
  connection: SqlConnection
): Promise<MoodEntry[]> {
  const rows = await connection.selectRows<EntryRow>(
    `SELECT ${COLUMNS} FROM mood_entries ORDER BY sortKey`
  );
  return rows.map(parseRow);
}
