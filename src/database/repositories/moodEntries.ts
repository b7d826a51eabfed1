import { createExcerpt } from '../../domain/excerpt';
import type { MoodEntry, MoodListItem } from '../../domain/moodEntry';
import type { Page } from '../../domain/page';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';
import { selectPage } from '../selectPage';

type EntryRow = StoredRow<MoodEntry, 'tags'>;

const COLUMNS = 'id, mood, tags, note, at, updatedAt, localDate';

const RECENT_ENTRY_COUNT = 100;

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

export function getMoodPage(
  connection: SqlConnection,
  cursor: string | null
): Promise<Page<MoodListItem>> {
  return selectPage(
    connection,
    `SELECT sortKey, ${COLUMNS} FROM mood_entries`,
    { cursor },
    (row: EntryRow) => {
      const { id, mood, tags, note, at, localDate } = parseRow(row);
      const excerpt = createExcerpt(note ?? '');
      return { id, mood, tags, excerpt, at, localDate };
    }
  );
}

/** Returns the tags of the latest entries, most recently used first. */
export async function listRecentMoodTags(
  connection: SqlConnection
): Promise<string[]> {
  const rows = await connection.selectRows<{ tag: string }>(
    `SELECT value AS tag
     FROM (SELECT sortKey, tags FROM mood_entries ORDER BY sortKey DESC LIMIT ?),
       json_each(tags)
     GROUP BY tag ORDER BY max(sortKey) DESC, tag`,
    [RECENT_ENTRY_COUNT]
  );
  return rows.map(row => row.tag);
}

export async function listMoodEntries(
  connection: SqlConnection
): Promise<MoodEntry[]> {
  const rows = await connection.selectRows<EntryRow>(
    `SELECT ${COLUMNS} FROM mood_entries ORDER BY sortKey`
  );
  return rows.map(parseRow);
}
