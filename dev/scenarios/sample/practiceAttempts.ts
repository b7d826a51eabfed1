import { PRACTICE_ITEMS } from '../../../src/content/practiceCatalogue';
import * as v from 'valibot';

import { findById } from '../../../src/content/findById';
import {
  practiceAttemptSchema,
  type PracticeAttempt,
} from '../../../src/domain/practiceAttempt';
import {
  clampTimestamp,
  resolveSaveTime,
  type ScenarioContext,
} from '../context';
import { createUuid } from '../random';
import rounds from './data/practiceRounds.json';

const ANSWER_INTERVAL_MS = 25_000;

export function createPracticeAttempts(
  context: ScenarioContext
): PracticeAttempt[] {
  return rounds.flatMap(round => {
    const startMs = Date.parse(resolveSaveTime(context, round).timestamp);
    return round.answers.map(({ itemId, answerId }, index) => {
      const { correctAnswerId } = findById(PRACTICE_ITEMS, itemId);
      const answeredMs = startMs + index * ANSWER_INTERVAL_MS;
      return v.parse(practiceAttemptSchema, {
        id: createUuid(context.random),
        itemId,
        answerId,
        isCorrect: answerId === correctAnswerId,
        answeredAt: clampTimestamp(answeredMs, context.now),
      });
    });
  });
}
