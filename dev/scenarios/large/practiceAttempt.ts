import { PRACTICE_ITEMS } from '../../../src/content/practiceCatalogue';
import { DISTORTION_IDS } from '../../../src/domain/distortion';
import type { SaveTime } from '../../../src/domain/fieldSchemas';
import type { PracticeAttempt } from '../../../src/domain/practiceAttempt';
import { createUuid, pickBoolean, pickItem, type Random } from '../random';

export function createPracticeAttempt(
  random: Random,
  { timestamp }: SaveTime
): PracticeAttempt {
  const { id: itemId, correctAnswerId } = pickItem(random, PRACTICE_ITEMS);
  const isGuess = pickBoolean(random, 0.3);
  const answerId = isGuess ? pickItem(random, DISTORTION_IDS) : correctAnswerId;
  return {
    id: createUuid(random),
    itemId,
    answerId,
    isCorrect: answerId === correctAnswerId,
    answeredAt: timestamp,
  };
}
