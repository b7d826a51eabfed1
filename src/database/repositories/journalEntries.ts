import { createExcerpt } from '../../domain/excerpt';
import type { JournalEntry, JournalListItem } from '../../domain/journalEntry';
import type { Page } from '../../domain/page';
import { buildSearchText } from '../../domain/search';
import type { SqlConnection } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';
import { selectPage, type PageRequest } from '../selectPage';

const COLUMNS = 'id, title, body, prompt, createdAt, updatedAt, localDate';

export function writeJournalEntries(
  connection: SqlConnection,
  entries: readonly JournalEntry[],
  policy: ConflictPolicy
): Promise<void> {
  const rows = entries.map(entry => ({
    ...entry,
    searchText: buildSearchText([entry.title, entry.body]),
  }));
  return insertRows(connection, 'journal_entries', rows, policy);
}

export async function getJournalEntry(
  connection: SqlConnection,
  id: string
): Promise<JournalEntry | null> {
  const [row] = await connection.selectRows<JournalEntry>(
    `SELECT ${COLUMNS} FROM journal_entries WHERE id = ?`,
    [id]
  );
  return row ?? null;
}

export function getJournalPage(
  connection: SqlConnection,
  request: PageRequest
): Promise<Page<JournalListItem>> {
  return selectPage(
    connection,
    'SELECT sortKey, id, title, body, localDate FROM journal_entries',
    request,
    (row: Pick<JournalEntry, 'id' | 'title' | 'body' | 'localDate'>) => ({
      id: row.id,
      title: row.title && createExcerpt(row.title, request.searchWords),
      excerpt: createExcerpt(row.body, request.searchWords),
      localDate: row.localDate,
    })
  );
}

export function listJournalEntries(
  connection: SqlConnection
): Promise<JournalEntry[]> {
  return connection.selectRows<JournalEntry>(
    `SELECT ${COLUMNS} FROM journal_entries ORDER BY sortKey`
  );
}
