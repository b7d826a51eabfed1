import { getDailyItem } from '../domain/dailyRotation';
import type { LocalDate } from '../domain/localDate';
import type { Quote } from '../domain/quote';
import { findById } from './findById';
import quotes from './quotes.json';

export const QUOTES: readonly Quote[] = quotes;

export function getQuote(id: number): Quote {
  return findById(QUOTES, id);
}

export function getQuoteOfTheDay(date: LocalDate, quoteOffset: number): Quote {
  return getDailyItem(QUOTES, date, quoteOffset);
}
