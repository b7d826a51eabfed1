import journalPrompts from '../../../src/content/journalPrompts.json';
import type { SaveTime } from '../../../src/domain/fieldSchemas';
import type { JournalEntry } from '../../../src/domain/journalEntry';
import {
  createUuid,
  pickBoolean,
  pickInteger,
  pickItem,
  type Random,
} from '../random';
import { createParagraphs, createPhrase } from './text';

export function createJournalEntry(
  random: Random,
  { timestamp, localDate }: SaveTime
): JournalEntry {
  const hasTitle = pickBoolean(random, 0.7);
  const hasPrompt = pickBoolean(random, 0.3);
  const bodyLength = pickInteger(random, 950, 2_000);
  return {
    id: createUuid(random),
    title: hasTitle ? createPhrase(random, pickInteger(random, 2, 6)) : null,
    body: createParagraphs(random, bodyLength),
    prompt: hasPrompt ? pickItem(random, journalPrompts) : null,
    createdAt: timestamp,
    updatedAt: timestamp,
    localDate,
  };
}
