import { createExcerpt } from '../../domain/excerpt';
import type { MoodEntry, MoodListItem } from '../../domain/moodEntry';
import {
  getRangeStart,
  type MoodInsights,
  type MoodRange,
} from '../../domain/moodInsights';
import type { Page } from '../../domain/page';
import type { SqlConnection, StoredRow } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';
import { selectPage } from '../selectPage';

type EntryRow = StoredRow<MoodEntry, 'tags'>;
type InsightsRow = StoredRow<Omit<MoodInsights, 'range'>, 'days' | 'tagCounts'>;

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

export async function getMoodInsights(
  connection: SqlConnection,
  range: MoodRange
): Promise<MoodInsights> {
  const [row] = await connection.selectRows<InsightsRow>(
    `WITH ranged AS (
       SELECT localDate, at, mood, tags FROM mood_entries
       WHERE localDate BETWEEN ? AND ?
     ), days AS (
       SELECT localDate,
         json_group_array(json_object('mood', mood, 'at', at) ORDER BY at) AS entries
       FROM ranged GROUP BY localDate
     ), tag_counts AS (
       SELECT value AS tag, count(*) AS count
       FROM ranged, json_each(tags) GROUP BY tag
     )
     SELECT
       (SELECT count(*) FROM mood_entries) AS totalEntryCount,
       (SELECT json_group_array(
          json_object('date', localDate, 'entries', json(entries)) ORDER BY localDate
        ) FROM days) AS days,
       (SELECT json_group_array(json_object('tag', tag, 'count', count))
        FROM tag_counts) AS tagCounts`,
    [getRangeStart(range), range.endDate]
  );
  return {
    range,
    totalEntryCount: row?.totalEntryCount ?? 0,
    days: JSON.parse(row?.days ?? '[]'),
    tagCounts: JSON.parse(row?.tagCounts ?? '[]'),
  };
}

export async function listMoodEntries(
  connection: SqlConnection
): Promise<MoodEntry[]> {
  const rows = await connection.selectRows<EntryRow>(
    `SELECT ${COLUMNS} FROM mood_entries ORDER BY sortKey`
  );
  return rows.map(parseRow);
}
