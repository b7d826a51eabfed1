import * as v from 'valibot';

import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fieldSchemas';
import { LONG_TEXT_LIMIT } from './text';

const MAX_STEP_INDEX = 1_000;

export const sessionAnswerSchema = createTextSchema(LONG_TEXT_LIMIT);

/** Prompt answers, keyed by step id. */
const sessionAnswersSchema = v.record(v.string(), sessionAnswerSchema);

export const sessionCompletionSchema = v.object({
  id: idSchema,
  sessionId: idSchema,
  completedAt: timestampSchema,
  localDate: localDateSchema,
  answers: sessionAnswersSchema,
});

/** Checks shape only, because a draft may hold text over the limit. */
export const sessionDraftSchema = v.object({
  sessionId: idSchema,
  stepIndex: createIntegerSchema(0, MAX_STEP_INDEX),
  answers: v.record(v.string(), v.string()),
  updatedAt: timestampSchema,
});

export type SessionAnswers = v.InferOutput<typeof sessionAnswersSchema>;
export type SessionCompletion = v.InferOutput<typeof sessionCompletionSchema>;
export type SessionDraft = v.InferOutput<typeof sessionDraftSchema>;

export type AnswersBySessionId = Record<string, SessionAnswers>;

export interface LatestCompletion {
  answers: SessionAnswers;
  /** Whether the session also has an earlier completion. */
  isRepeat: boolean;
}
