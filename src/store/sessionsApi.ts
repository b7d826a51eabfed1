import { getCompletedSessions } from '../database/repositories/sessionCompletions';
import { listStartedSessionIds } from '../database/repositories/sessionDrafts';
import type { CompletedSessions } from '../domain/pathProgress';
import { api } from './api';
import { createReadFn } from './queryFn';

export const sessionsApi = api.injectEndpoints({
  endpoints: build => ({
    getCompletedSessions: build.query<CompletedSessions, void>({
      queryFn: createReadFn(getCompletedSessions),
      providesTags: ['SessionCompletion'],
    }),
    listStartedSessionIds: build.query<string[], void>({
      queryFn: createReadFn(listStartedSessionIds),
      providesTags: ['SessionDraft'],
    }),
  }),
});

export const { useGetCompletedSessionsQuery, useListStartedSessionIdsQuery } =
  sessionsApi;
