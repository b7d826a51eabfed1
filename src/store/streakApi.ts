import { listActiveDates } from '../database/repositories/activityDays';
import { summariseStreak, type StreakSummary } from '../domain/activity';
import type { LocalDate } from '../domain/localDate';
import { api } from './api';
import { createReadFn } from './queryFn';

export const streakApi = api.injectEndpoints({
  endpoints: build => ({
    getStreak: build.query<StreakSummary, LocalDate>({
      queryFn: createReadFn(async (connection, today) =>
        summariseStreak(await listActiveDates(connection), today)
      ),
      providesTags: ['Activity'],
    }),
  }),
});

export const { useGetStreakQuery } = streakApi;
