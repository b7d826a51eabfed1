import { SESSIONS } from '../../../src/content/paths';
import type { SaveTime } from '../../../src/domain/fieldSchemas';
import type { SessionCompletion } from '../../../src/domain/sessionRecords';
import { createUuid, pickItem, type Random } from '../random';
import { createSentence } from './text';

export function createSessionCompletion(
  random: Random,
  { timestamp, localDate }: SaveTime
): SessionCompletion {
  const session = pickItem(random, SESSIONS);
  const promptSteps = session.steps.filter(step => step.type === 'prompt');
  return {
    id: createUuid(random),
    sessionId: session.id,
    completedAt: timestamp,
    localDate,
    answers: Object.fromEntries(
      promptSteps.map(step => [step.id, createSentence(random)])
    ),
  };
}
