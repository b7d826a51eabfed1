import type { JournalEntry } from '../../../src/domain/journalEntry';
import { resolveSaveTime, type ScenarioContext } from '../context';
import { createUuid } from '../random';
import entries from './data/journalEntries.json';

export function createJournalEntries(context: ScenarioContext): JournalEntry[] {
  return entries.map(entry => {
    const { timestamp, localDate } = resolveSaveTime(context, entry);
    return {
      id: createUuid(context.random),
      title: entry.title,
      body: entry.body,
      prompt: entry.prompt,
      createdAt: timestamp,
      updatedAt: timestamp,
      localDate,
    };
  });
}
