import type { PromptStep, Session } from './path';
import type { AnswersBySessionId, SessionAnswers } from './sessionRecords';
import { trimText } from './text';

interface AnsweredPrompt {
  stepId: string;
  question: string;
  answer: string;
}

export interface EarlierAnswer extends AnsweredPrompt {
  sessionOrder: number;
  source: 'currentRun' | 'previousRun' | 'otherSession';
}

/** Lists the prompts of `session` that have a non-blank answer, in step order. */
export function listAnsweredPrompts(
  session: Session,
  answers: SessionAnswers
): AnsweredPrompt[] {
  return session.steps
    .filter(step => step.type === 'prompt')
    .map(({ id, body }) => ({
      stepId: id,
      question: body,
      answer: trimText(answers[id] ?? ''),
    }))
    .filter(({ answer }) => answer !== '');
}

/** Returns the answers that a completion stores: trimmed, and without blank ones. */
export function normaliseAnswers(
  session: Session,
  answers: SessionAnswers
): SessionAnswers {
  return Object.fromEntries(
    listAnsweredPrompts(session, answers).map(({ stepId, answer }) => [
      stepId,
      answer,
    ])
  );
}

export function findAnsweredPrompt(
  session: Session,
  stepId: string,
  answers: SessionAnswers = {}
): AnsweredPrompt | undefined {
  return listAnsweredPrompts(session, answers).find(
    prompt => prompt.stepId === stepId
  );
}

interface AnswerSources {
  /** The sessions that a prompt can refer to. */
  sessions: readonly Session[];
  currentSessionId: string;
  currentAnswers: SessionAnswers;
  storedAnswers: AnswersBySessionId;
}

/** Resolves the answers that `step` refers to. The current run precedes stored answers. */
export function listEarlierAnswers(
  step: PromptStep,
  { sessions, currentSessionId, currentAnswers, storedAnswers }: AnswerSources
): EarlierAnswer[] {
  const earlierAnswers: EarlierAnswer[] = [];
  for (const { sessionId, stepId } of step.earlierAnswers ?? []) {
    const session = sessions.find(({ id }) => id === sessionId);
    if (!session) continue;
    const sessionOrder = session.order;
    const isCurrentSession = sessionId === currentSessionId;
    const current =
      isCurrentSession && findAnsweredPrompt(session, stepId, currentAnswers);
    const stored = findAnsweredPrompt(
      session,
      stepId,
      storedAnswers[sessionId]
    );
    if (current) {
      earlierAnswers.push({ ...current, sessionOrder, source: 'currentRun' });
    } else if (stored) {
      const source = isCurrentSession ? 'previousRun' : 'otherSession';
      earlierAnswers.push({ ...stored, sessionOrder, source });
    }
  }
  return earlierAnswers;
}

export function listReferencedSessionIds({ steps }: Session): string[] {
  const references = steps.flatMap(step =>
    step.type === 'prompt' ? (step.earlierAnswers ?? []) : []
  );
  return [...new Set(references.map(({ sessionId }) => sessionId))];
}
