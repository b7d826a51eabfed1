import type { ReactElement } from 'react';

import { getQuoteOfTheDay } from '../content/quoteCatalogue';
import { getLocalDateTime } from '../domain/localDate';
import { MAX_WIDGET_OPACITY } from '../domain/widgetConfig';
import type { Clock } from '../services/types';
import { QuoteWidget } from './QuoteWidget';
import { readStoredState } from './stateStorage';

const FIRST_QUOTE_DATE = '2000-01-01';

/** Builds today's widget. If the state cannot be read, it has the first quote at full opacity. */
export async function loadQuoteWidget(clock: Clock): Promise<ReactElement> {
  const state = await readStoredState().catch(() => null);
  if (!state) {
    const firstQuote = getQuoteOfTheDay(FIRST_QUOTE_DATE, 0);
    return <QuoteWidget quote={firstQuote} opacity={MAX_WIDGET_OPACITY} />;
  }
  const { date } = getLocalDateTime(clock.getNow(), clock.getTimeZone());
  const quote = getQuoteOfTheDay(date, state.quoteOffset);
  return <QuoteWidget quote={quote} opacity={state.opacity} />;
}
