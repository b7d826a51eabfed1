import type { Page } from '../domain/page';
import type { SqlConnection } from './connection';

const PAGE_SIZE = 20;

// Every sortKey starts with a digit, so all of them sort before this value.
const FIRST_PAGE_CURSOR = '~';

// SQLite limits expression depth, so a longer query is matched by a subquery.
const MAX_INLINE_WORD_COUNT = 8;

export interface PageRequest {
  cursor: string | null;
  /** Normalised words that must all occur in the `searchText` column. */
  searchWords?: readonly string[];
}

/** Selects one keyset page of `selectClause`, in descending `sortKey` order. */
export async function selectPage<Row, Item>(
  connection: SqlConnection,
  selectClause: `SELECT sortKey, ${string}`,
  { cursor, searchWords = [] }: PageRequest,
  mapRow: (row: Row) => Item
): Promise<Page<Item>> {
  const conditions = ['sortKey < ?'];
  const parameters = [cursor ?? FIRST_PAGE_CURSOR];
  for (const word of searchWords.slice(0, MAX_INLINE_WORD_COUNT)) {
    conditions.push('instr(searchText, ?)');
    parameters.push(word);
  }
  if (searchWords.length > MAX_INLINE_WORD_COUNT) {
    conditions.push(
      'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE NOT instr(searchText, value))'
    );
    parameters.push(JSON.stringify(searchWords));
  }

  // One extra row shows whether another page exists.
  const rows = await connection.selectRows<Row & { sortKey: string }>(
    `${selectClause} WHERE ${conditions.join(' AND ')}
     ORDER BY sortKey DESC LIMIT ${PAGE_SIZE + 1}`,
    parameters
  );
  const cursorRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(mapRow),
    nextCursor: cursorRow?.sortKey ?? null,
  };
}
