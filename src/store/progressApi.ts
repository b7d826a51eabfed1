import { countActivityByDate } from '../database/repositories/activityDays';
import { getThoughtRecordStatistics } from '../database/repositories/thoughtRecordStatistics';
import type { ActivityCountsByDate } from '../domain/activity';
import type { ThoughtRecordStatistics } from '../domain/activityStatistics';
import type { DateRange } from '../domain/heatMap';
import { api } from './api';
import { createReadFn } from './queryFn';

const progressApi = api.injectEndpoints({
  endpoints: build => ({
    countActivityByDate: build.query<ActivityCountsByDate, DateRange>({
      queryFn: createReadFn(countActivityByDate),
      providesTags: ['Activity'],
    }),
    getThoughtRecordStatistics: build.query<ThoughtRecordStatistics, void>({
      queryFn: createReadFn(getThoughtRecordStatistics),
      providesTags: ['ThoughtRecord'],
    }),
  }),
});

export const {
  useCountActivityByDateQuery,
  useGetThoughtRecordStatisticsQuery,
} = progressApi;
