import { getSession } from '../content/paths';
import {
  clearSessionAnswers,
  getCompletedSessions,
  getCompletionPage,
  getLatestAnswers,
  getLatestCompletion,
  saveSessionCompletion,
} from '../database/repositories/sessionCompletions';
import {
  deleteSessionDraft,
  getSessionDraft,
  listStartedSessionIds,
  writeSessionDrafts,
} from '../database/repositories/sessionDrafts';
import type { Page } from '../domain/page';
import type { CompletedSessions } from '../domain/pathProgress';
import {
  listReferencedSessionIds,
  normaliseAnswers,
} from '../domain/sessionAnswers';
import type {
  LatestCompletion,
  SessionCompletion,
  SessionDraft,
} from '../domain/sessionRecords';
import { isRunStarted, type PlayerState } from '../domain/sessionRun';
import { api } from './api';
import { createReadFn, createWriteFn, CURSOR_PAGING } from './queryFn';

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
    listCompletions: build.infiniteQuery<
      Page<SessionCompletion>,
      string,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createReadFn((connection, { queryArg, pageParam }) =>
        getCompletionPage(connection, queryArg, pageParam)
      ),
      providesTags: ['SessionCompletion'],
    }),
    getLatestCompletion: build.query<LatestCompletion | null, string>({
      queryFn: createReadFn(getLatestCompletion),
      providesTags: ['SessionCompletion'],
    }),
    /** `runId` is unique to each opening, so a cached draft is never resumed. */
    loadSessionPlayer: build.query<
      PlayerState,
      { sessionId: string; runId: string }
    >({
      queryFn: createReadFn(async (connection, { sessionId }) => ({
        draft: await getSessionDraft(connection, sessionId),
        storedAnswers: await getLatestAnswers(
          connection,
          listReferencedSessionIds(getSession(sessionId))
        ),
      })),
      keepUnusedDataFor: 0,
    }),
    /** A run with nothing to resume deletes the stored draft. */
    saveSessionDraft: build.mutation<void, Omit<SessionDraft, 'updatedAt'>>({
      queryFn: createWriteFn((connection, draft, { timestamp }) =>
        isRunStarted(draft)
          ? writeSessionDrafts(
              connection,
              [{ ...draft, updatedAt: timestamp }],
              'overwrite'
            )
          : deleteSessionDraft(connection, draft.sessionId)
      ),
      invalidatesTags: ['SessionDraft'],
    }),
    finishSession: build.mutation<
      void,
      Pick<SessionCompletion, 'id' | 'sessionId' | 'answers'>
    >({
      queryFn: createWriteFn(
        (connection, { id, sessionId, answers }, saveTime) =>
          saveSessionCompletion(connection, {
            id,
            sessionId,
            completedAt: saveTime.timestamp,
            localDate: saveTime.localDate,
            answers: normaliseAnswers(getSession(sessionId), answers),
          })
      ),
      invalidatesTags: ['SessionCompletion', 'SessionDraft', 'Activity'],
    }),
    clearSessionAnswers: build.mutation<void, string>({
      queryFn: createWriteFn(clearSessionAnswers),
      invalidatesTags: ['SessionCompletion'],
    }),
  }),
});

export const {
  useGetCompletedSessionsQuery,
  useListStartedSessionIdsQuery,
  useListCompletionsInfiniteQuery,
  useGetLatestCompletionQuery,
  useLoadSessionPlayerQuery,
  useFinishSessionMutation,
  useClearSessionAnswersMutation,
} = sessionsApi;
