import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';

import { Button } from '../../components/common/Button';
import { InlineError } from '../../components/common/InlineError';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import {
  useDeleteFavouriteQuoteMutation,
  useListSavedQuotesQuery,
  useSaveFavouriteQuoteMutation,
} from '../../store/quotesApi';

interface Props {
  quoteId: number;
  onOpenFavourites: () => void;
}

const DOUBLE_TAP_MS = 350;

export function FavouriteActions({
  quoteId,
  onOpenFavourites,
}: Props): ReactNode {
  const { t } = useTranslation(['quotes', 'common']);
  const playHaptic = useHaptics();
  const { data: savedQuotes, isError, refetch } = useListSavedQuotesQuery();
  const [saveFavourite] = useSaveFavouriteQuoteMutation();
  const [deleteFavourite] = useDeleteFavouriteQuoteMutation();
  const isSaved = savedQuotes?.some(({ id }) => id === quoteId) ?? false;
  const total = savedQuotes?.length ?? 0;

  const change = useAction(async (id: number, shouldSave: boolean) => {
    await (shouldSave ? saveFavourite(id) : deleteFavourite(id)).unwrap();
    playHaptic('success');
  });
  // The write ends between the taps of a double tap, so the second would undo it.
  const toggleFavourite = useDebouncedCallback(
    () => change.runTask(quoteId, !isSaved),
    DOUBLE_TAP_MS,
    { leading: true, trailing: false }
  );

  return (
    <>
      {change.hasFailed && (
        <InlineError
          message={t('common:changeFailed')}
          onRetry={change.retryTask}
        />
      )}
      {isError ? (
        <InlineError message={t('readFailed')} onRetry={refetch} />
      ) : (
        <Button
          label={t(isSaved ? 'saved' : 'save')}
          accessibilityLabel={t(isSaved ? 'savedLabel' : 'save')}
          icon={isSaved ? 'bookmark' : 'bookmark-outline'}
          variant={isSaved ? 'secondary' : 'primary'}
          isDisabled={!savedQuotes}
          onPress={toggleFavourite}
        />
      )}
      <Button
        label={
          total > 0
            ? t('favouritesWithCount', { total })
            : t('favourites.title')
        }
        variant="secondary"
        onPress={onOpenFavourites}
      />
    </>
  );
}
