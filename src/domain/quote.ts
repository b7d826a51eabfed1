import * as v from 'valibot';

import { createIntegerSchema, timestampSchema } from './fieldSchemas';

const MAX_QUOTE_ID = 1_000_000;

export interface Quote {
  /** Permanent, because favourites and bundled content refer to it. */
  id: number;
  text: string;
  author: string;
  source: string;
}

export const favouriteQuoteSchema = v.object({
  quoteId: createIntegerSchema(0, MAX_QUOTE_ID),
  savedAt: timestampSchema,
});

export type FavouriteQuote = v.InferOutput<typeof favouriteQuoteSchema>;

export interface SavedQuote extends Quote {
  savedAt: string;
}

/** Omits a favourite whose id is not in `quotes`, which a restored file can hold. */
export function resolveFavourites(
  favourites: readonly FavouriteQuote[],
  quotes: readonly Quote[]
): SavedQuote[] {
  const quotesById = new Map(quotes.map(quote => [quote.id, quote]));
  return favourites.flatMap(({ quoteId, savedAt }) => {
    const quote = quotesById.get(quoteId);
    return quote ? [{ ...quote, savedAt }] : [];
  });
}
