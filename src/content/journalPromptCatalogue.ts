import { getDailyItem } from '../domain/dailyRotation';
import type { LocalDate } from '../domain/localDate';
import journalPrompts from './journalPrompts.json';

export function getDailyJournalPrompt(date: LocalDate): string {
  return getDailyItem(journalPrompts, date);
}

/** Returns the prompt after `prompt`, wrapping at the end of the list. */
export function getNextJournalPrompt(prompt: string): string {
  const nextIndex = journalPrompts.indexOf(prompt) + 1;
  return journalPrompts[nextIndex % journalPrompts.length] ?? prompt;
}
