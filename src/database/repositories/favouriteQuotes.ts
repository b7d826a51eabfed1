import type { FavouriteQuote } from '../../domain/quote';
import type { SqlConnection } from '../connection';
import { insertRows } from '../insertRows';

/** A quote that is already a favourite keeps its `savedAt`. */
export function writeFavouriteQuotes(
  connection: SqlConnection,
  favourites: readonly FavouriteQuote[]
): Promise<void> {
  return insertRows(connection, 'favourite_quotes', favourites, 'keepStored');
}

/** Returns the most recently saved quote first. */
export function listFavouriteQuotes(
  connection: SqlConnection
): Promise<FavouriteQuote[]> {
  return connection.selectRows<FavouriteQuote>(
    'SELECT quoteId, savedAt FROM favourite_quotes ORDER BY savedAt DESC, quoteId'
  );
}

export function deleteFavouriteQuote(
  connection: SqlConnection,
  quoteId: number
): Promise<void> {
  return connection.runStatement(
    'DELETE FROM favourite_quotes WHERE quoteId = ?',
    [quoteId]
  );
}
