import { DISTORTIONS, getDistortion } from '../content/distortions';
import { PRACTICE_ITEMS } from '../content/practiceCatalogue';
import {
  getPracticeHistory,
  writePracticeAttempts,
} from '../database/repositories/practiceAttempts';
import type { DistortionId } from '../domain/distortion';
import type { PracticeAnswer } from '../domain/practiceAttempt';
import type { PracticeHistory } from '../domain/practiceHistory';
import { createRound, type PracticeQuestion } from '../domain/practiceRound';
import { api } from './api';
import { createReadFn, createWriteFn } from './queryFn';

const practiceApi = api.injectEndpoints({
  endpoints: build => ({
    getPracticeHistory: build.query<PracticeHistory, void>({
      queryFn: createReadFn(getPracticeHistory),
      providesTags: ['Practice'],
    }),
    // It provides no tag, because a refetch would replace the round in progress.
    loadPracticeRound: build.query<
      { roundId: string; questions: PracticeQuestion[] },
      { roundId: string; distortionId: DistortionId | undefined }
    >({
      queryFn: createReadFn(async (connection, { roundId, distortionId }) => {
        const request = {
          items: PRACTICE_ITEMS,
          distortions: DISTORTIONS,
          history: await getPracticeHistory(connection),
          focus: distortionId && getDistortion(distortionId),
        };
        return { roundId, questions: createRound(request, Math.random) };
      }),
      keepUnusedDataFor: 0,
    }),
    savePracticeAnswers: build.mutation<void, PracticeAnswer[]>({
      queryFn: createWriteFn((connection, answers, { timestamp }) =>
        writePracticeAttempts(
          connection,
          answers.map(answer => ({ ...answer, answeredAt: timestamp }))
        )
      ),
      invalidatesTags: ['Practice'],
    }),
  }),
});

export const {
  useGetPracticeHistoryQuery,
  useLoadPracticeRoundQuery,
  useSavePracticeAnswersMutation,
} = practiceApi;
