import { QUOTES } from '../content/quoteCatalogue';
import {
  deleteFavouriteQuote,
  listFavouriteQuotes,
  writeFavouriteQuotes,
} from '../database/repositories/favouriteQuotes';
import { resolveFavourites, type SavedQuote } from '../domain/quote';
import { api } from './api';
import { createReadFn, createWriteFn } from './queryFn';

const quotesApi = api.injectEndpoints({
  endpoints: build => ({
    listSavedQuotes: build.query<SavedQuote[], void>({
      queryFn: createReadFn(async connection =>
        resolveFavourites(await listFavouriteQuotes(connection), QUOTES)
      ),
      providesTags: ['FavouriteQuote'],
    }),
    saveFavouriteQuote: build.mutation<void, number>({
      queryFn: createWriteFn((connection, quoteId, { timestamp }) =>
        writeFavouriteQuotes(connection, [{ quoteId, savedAt: timestamp }])
      ),
      invalidatesTags: ['FavouriteQuote'],
    }),
    deleteFavouriteQuote: build.mutation<void, number>({
      queryFn: createWriteFn(deleteFavouriteQuote),
      invalidatesTags: ['FavouriteQuote'],
    }),
  }),
});

export const {
  useListSavedQuotesQuery,
  useSaveFavouriteQuoteMutation,
  useDeleteFavouriteQuoteMutation,
} = quotesApi;
