import * as v from 'valibot';

import type { Session, SessionStep } from './path';
import {
  sessionAnswerSchema,
  type AnswersBySessionId,
  type SessionDraft,
} from './sessionRecords';
import { isBlank } from './text';

/** One pass through a session: the current step and the answers so far. */
export type SessionRun = Pick<SessionDraft, 'stepIndex' | 'answers'>;

/** What the player reads when it opens. */
export interface PlayerState {
  draft: SessionRun | null;
  /** The latest answers of the sessions that its prompts refer to. */
  storedAnswers: AnswersBySessionId;
}

export const NEW_RUN: SessionRun = { stepIndex: 0, answers: {} };

/** Clamps `stepIndex`, because a restored draft can come from a longer version of `session`. */
export function resumeRun(
  session: Session,
  draft: SessionRun | null
): SessionRun {
  if (!draft) return NEW_RUN;
  return {
    stepIndex: Math.min(draft.stepIndex, session.steps.length - 1),
    answers: draft.answers,
  };
}

export function getStep(session: Session, stepIndex: number): SessionStep {
  const step = session.steps[stepIndex];
  if (!step) {
    throw new Error(`Session ${session.id} has no step at index ${stepIndex}`);
  }
  return step;
}

export function isRunStarted({ stepIndex, answers }: SessionRun): boolean {
  return stepIndex > 0 || !Object.values(answers).every(isBlank);
}

/** Returns the index of the first step, up to the current one, whose answer exceeds the limit. */
export function findInvalidStepIndex(
  session: Session,
  { stepIndex, answers }: SessionRun
): number | null {
  const index = session.steps
    .slice(0, stepIndex + 1)
    .findIndex(
      ({ id, type }) =>
        type === 'prompt' && !v.is(sessionAnswerSchema, answers[id] ?? '')
    );
  return index === -1 ? null : index;
}
