import { getDistortionCounts } from '../database/repositories/distortionUsage';
import type { DistortionCounts } from '../domain/distortion';
import { api } from './api';
import { createReadFn } from './queryFn';

const distortionsApi = api.injectEndpoints({
  endpoints: build => ({
    getDistortionCounts: build.query<DistortionCounts, void>({
      queryFn: createReadFn(getDistortionCounts),
      providesTags: ['ThoughtRecord'],
    }),
  }),
});

export const { useGetDistortionCountsQuery } = distortionsApi;
