import type { ReactNode } from 'react';

import { NavigationHeader } from '../../components/common/NavigationHeader';
import { NightScreen } from '../../components/common/NightScreen';
import { QuoteScene } from '../../components/quotes/QuoteScene';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { FavouriteActions } from './FavouriteActions';
import { useQuoteOfTheDay } from './useQuoteOfTheDay';

export function QuoteScreen({
  navigation,
}: StackScreenProps<'Quote'>): ReactNode {
  const today = useToday();
  const quote = useQuoteOfTheDay();
  return (
    <NightScreen
      header={<NavigationHeader />}
      footer={
        <FavouriteActions
          quoteId={quote.id}
          onOpenFavourites={() => navigation.navigate('Favourites')}
        />
      }
    >
      <QuoteScene quote={quote} date={today} />
    </NightScreen>
  );
}
