import * as v from 'valibot';

import { createIntegerSchema, idSchema, timestampSchema } from './fieldSchemas';
import { PATH_IDS, type PathId } from './path';

const FACET_IDS = [
  'emotional-control',
  'self-discipline',
  'resilience',
  'calm',
  'presence',
  'self-worth',
  'confidence',
  'purpose',
] as const;

export type FacetId = (typeof FACET_IDS)[number];

export interface Facet {
  id: FacetId;
  name: string;
  pathId: PathId;
  highMeaning: string;
  lowMeaning: string;
}

export interface AssessmentItem {
  id: string;
  facetId: FacetId;
  text: string;
  reversed: boolean;
}

/** Ratings from 1 to 5, keyed by item id. */
const assessmentAnswersSchema = v.record(v.string(), createIntegerSchema(1, 5));

export const assessmentFormSchema = v.object({
  itemIndex: v.pipe(v.number(), v.integer(), v.minValue(0)),
  answers: assessmentAnswersSchema,
});

export const assessmentResultSchema = v.object({
  id: idSchema,
  takenAt: timestampSchema,
  answers: assessmentAnswersSchema,
  facetScores: v.object(
    v.entriesFromList(FACET_IDS, createIntegerSchema(0, 100))
  ),
  recommendedPathId: v.picklist(PATH_IDS),
});

export type AssessmentAnswers = v.InferOutput<typeof assessmentAnswersSchema>;
export type AssessmentForm = v.InferOutput<typeof assessmentFormSchema>;
export type AssessmentResult = v.InferOutput<typeof assessmentResultSchema>;
export type FacetScores = AssessmentResult['facetScores'];

export interface ResultComparison {
  result: AssessmentResult;
  /** The result taken before `result`; `null` for the first one. */
  previousResult: AssessmentResult | null;
}

export interface AssessmentStatus {
  latestResult: Pick<
    AssessmentResult,
    'id' | 'takenAt' | 'recommendedPathId'
  > | null;
  hasDraft: boolean;
}
