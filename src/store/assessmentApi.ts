import { listAssessmentResults } from '../database/repositories/assessmentResults';
import type { AssessmentResult } from '../domain/assessment';
import { api } from './api';
import { createReadFn } from './queryFn';

export const assessmentApi = api.injectEndpoints({
  endpoints: build => ({
    listAssessmentResults: build.query<AssessmentResult[], void>({
      queryFn: createReadFn(listAssessmentResults),
      providesTags: ['Assessment'],
    }),
  }),
});

export const { useListAssessmentResultsQuery } = assessmentApi;
