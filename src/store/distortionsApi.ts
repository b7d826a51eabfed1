import {
  getBalancedThoughtPage,
  getDistortionCounts,
} from '../database/repositories/distortionUsage';
import type {
  BalancedThoughtListItem,
  DistortionCounts,
  DistortionId,
} from '../domain/distortion';
import type { Page } from '../domain/page';
import { api } from './api';
import { createReadFn, CURSOR_PAGING } from './queryFn';

const distortionsApi = api.injectEndpoints({
  endpoints: build => ({
    getDistortionCounts: build.query<DistortionCounts, void>({
      queryFn: createReadFn(getDistortionCounts),
      providesTags: ['ThoughtRecord'],
    }),
    listBalancedThoughts: build.infiniteQuery<
      Page<BalancedThoughtListItem>,
      DistortionId,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createReadFn((connection, { queryArg, pageParam }) =>
        getBalancedThoughtPage(connection, queryArg, { cursor: pageParam })
      ),
      providesTags: ['ThoughtRecord'],
    }),
  }),
});

export const {
  useGetDistortionCountsQuery,
  useListBalancedThoughtsInfiniteQuery,
} = distortionsApi;
