import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { EmptyState } from '../../components/common/EmptyState';
import { IconIllustration } from '../../components/common/IconIllustration';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { SavedQuoteCard } from '../../components/quotes/SavedQuoteCard';
import type { Quote } from '../../domain/quote';
import { showToast } from '../../hooks/toast';
import type { StackScreenProps } from '../../navigation/routes';
import {
  useDeleteFavouriteQuoteMutation,
  useListSavedQuotesQuery,
} from '../../store/quotesApi';
import { layoutStyles, SPACING } from '../../theme/layout';

export function FavouritesScreen({
  navigation,
}: StackScreenProps<'Favourites'>): ReactNode {
  const { t } = useTranslation(['quotes', 'common']);
  const query = useListSavedQuotesQuery();
  const [deleteFavourite] = useDeleteFavouriteQuoteMutation();
  const [quoteToRemove, setQuoteToRemove] = useState<Quote | null>(null);

  async function removeQuote({ id }: Quote): Promise<void> {
    await deleteFavourite(id).unwrap();
    showToast(t('favourites.removed'));
  }

  function renderEmptyState(): ReactNode {
    return (
      <EmptyState
        illustration={<IconIllustration icon="bookmark" accent="gold" />}
        title={t('favourites.emptyTitle')}
        message={t('favourites.emptyMessage')}
        actionLabel={t('favourites.emptyAction')}
        onAction={() => navigation.popTo('Quote')}
      />
    );
  }

  return (
    <Screen header={<NavigationHeader title={t('favourites.title')} />}>
      <FlatList
        data={query.isError ? [] : query.data}
        keyExtractor={quote => String(quote.id)}
        renderItem={({ item }) => (
          <SavedQuoteCard
            quote={item}
            onRemove={() => setQuoteToRemove(item)}
          />
        )}
        ListEmptyComponent={
          <QueryBoundary query={query}>{renderEmptyState}</QueryBoundary>
        }
        contentContainerStyle={[layoutStyles.column, styles.content]}
      />
      {quoteToRemove && (
        <ConfirmSheet
          title={t('favourites.removeTitle')}
          message={t('common:quoted', { text: quoteToRemove.text })}
          confirmLabel={t('favourites.remove')}
          onConfirm={() => removeQuote(quoteToRemove)}
          onClose={() => setQuoteToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
});
