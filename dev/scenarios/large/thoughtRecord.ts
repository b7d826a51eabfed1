import emotionNames from '../../../src/content/emotions.json';
import { DISTORTION_IDS } from '../../../src/domain/distortion';
import type { SaveTime } from '../../../src/domain/fieldSchemas';
import type { Emotion, ThoughtRecord } from '../../../src/domain/thoughtRecord';
import {
  createUuid,
  pickBoolean,
  pickDistinctItems,
  pickInteger,
  type Random,
} from '../random';
import { createSentence } from './text';

function createEmotion(random: Random, name: string): Emotion {
  const before = pickInteger(random, 40, 100);
  const isRerated = pickBoolean(random, 0.9);
  const after = isRerated ? pickInteger(random, 10, before) : null;
  return { name, before, after };
}

export function createThoughtRecord(
  random: Random,
  { timestamp, localDate }: SaveTime
): ThoughtRecord {
  const record: ThoughtRecord = {
    id: createUuid(random),
    status: 'complete',
    situation: createSentence(random),
    automaticThought: createSentence(random),
    emotions: pickDistinctItems(random, emotionNames, 3).map(name =>
      createEmotion(random, name)
    ),
    distortionIds: pickDistinctItems(random, DISTORTION_IDS, 3),
    evidenceFor: createSentence(random),
    evidenceAgainst: createSentence(random),
    balancedThought: createSentence(random),
    createdAt: timestamp,
    updatedAt: timestamp,
    localDate,
  };
  const isDraft = pickBoolean(random, 0.05);
  return isDraft
    ? { ...record, status: 'draft', balancedThought: null, localDate: null }
    : record;
}
