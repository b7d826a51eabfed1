import type { FavouriteQuote } from '../../../src/domain/quote';
import { resolveSaveTime, type ScenarioContext } from '../context';
import favourites from './data/favouriteQuotes.json';

export function createFavouriteQuotes(
  context: ScenarioContext
): FavouriteQuote[] {
  return favourites.map(favourite => ({
    quoteId: favourite.quoteId,
    savedAt: resolveSaveTime(context, favourite).timestamp,
  }));
}
