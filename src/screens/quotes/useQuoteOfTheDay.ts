import { getQuoteOfTheDay } from '../../content/quoteCatalogue';
import type { Quote } from '../../domain/quote';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';

export function useQuoteOfTheDay(): Quote {
  return getQuoteOfTheDay(useToday(), useSettings().quoteOffset);
}
