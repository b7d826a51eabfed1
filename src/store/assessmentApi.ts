import { ASSESSMENT_ITEMS, FACETS } from '../content/assessment';
import {
  getAssessmentStatus,
  getResultComparison,
  listAssessmentResults,
  writeAssessmentResults,
} from '../database/repositories/assessmentResults';
import {
  deleteEditorDraft,
  findEditorDraft,
} from '../database/repositories/editorDrafts';
import type {
  AssessmentForm,
  AssessmentResult,
  AssessmentStatus,
  ResultComparison,
} from '../domain/assessment';
import { scoreAssessment } from '../domain/assessmentScoring';
import type {
  EditorDraftOf,
  EditorRequest,
  EditorSubmission,
} from '../domain/editorDraft';
import { api } from './api';
import { getDraftTag } from './editorDraftsApi';
import { createReadFn, createWriteFn } from './queryFn';

const RESULT_AND_DRAFT_TAGS = [
  'Assessment',
  getDraftTag('assessment'),
] as const;

const assessmentApi = api.injectEndpoints({
  endpoints: build => ({
    listAssessmentResults: build.query<AssessmentResult[], void>({
      queryFn: createReadFn(listAssessmentResults),
      providesTags: ['Assessment'],
    }),
    getResultComparison: build.query<ResultComparison, string>({
      queryFn: createReadFn(getResultComparison),
      providesTags: ['Assessment'],
    }),
    getAssessmentStatus: build.query<AssessmentStatus, void>({
      queryFn: createReadFn(getAssessmentStatus),
      providesTags: RESULT_AND_DRAFT_TAGS,
    }),
    loadAssessmentDraft: build.query<
      EditorDraftOf<'assessment'> | null,
      EditorRequest
    >({
      queryFn: createReadFn((connection, request) =>
        findEditorDraft(connection, 'assessment', request)
      ),
      keepUnusedDataFor: 0,
    }),
    saveAssessmentResult: build.mutation<
      void,
      EditorSubmission<AssessmentForm>
    >({
      queryFn: createWriteFn(async (connection, submission, saveTime) => {
        const { recordId, form } = submission;
        const result = {
          id: recordId,
          takenAt: saveTime.timestamp,
          answers: form.answers,
          ...scoreAssessment(FACETS, ASSESSMENT_ITEMS, form.answers),
        };
        await writeAssessmentResults(connection, [result]);
        await deleteEditorDraft(connection, {
          editorType: 'assessment',
          recordId,
        });
      }),
      invalidatesTags: RESULT_AND_DRAFT_TAGS,
    }),
  }),
});

export const {
  useListAssessmentResultsQuery,
  useGetResultComparisonQuery,
  useGetAssessmentStatusQuery,
  useLoadAssessmentDraftQuery,
  useSaveAssessmentResultMutation,
} = assessmentApi;
