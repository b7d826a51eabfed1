import * as v from 'valibot';

import {
  sessionCompletionSchema,
  type SessionCompletion,
} from '../../../src/domain/sessionRecords';
import { resolveSaveTime, type ScenarioContext } from '../context';
import { createUuid } from '../random';
import completions from './data/sessionCompletions.json';

export function createSessionCompletions(
  context: ScenarioContext
): SessionCompletion[] {
  return completions.map(completion => {
    const { timestamp, localDate } = resolveSaveTime(context, completion);
    return v.parse(sessionCompletionSchema, {
      ...completion,
      id: createUuid(context.random),
      completedAt: timestamp,
      localDate,
    });
  });
}
