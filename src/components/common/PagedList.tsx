import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Page } from '../../domain/page';
import type { QueryResult } from '../../store/combineQueries';
import { layoutStyles, SPACING } from '../../theme/layout';
import { ErrorState } from './ErrorState';
import { InlineError } from './InlineError';
import { LoadingState } from './LoadingState';

interface PagedQuery<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  currentData?: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> {
  query: PagedQuery<Item>;
  /** Scrolls with the list, and stays mounted in every state. */
  header?: ReactNode;
  emptyState: ReactElement | null;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactElement;
}

/** A virtualised list over an infinite query, with its loading and failed states. */
export function PagedList<Item extends { id: string }>({
  query,
  header,
  emptyState,
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const hasReadFailed = query.isError && !query.isFetchNextPageError;
  const pages = hasReadFailed ? [] : (query.data?.pages ?? []);
  const items = pages.flatMap(page => page.items);

  function renderWithoutItems(): ReactElement | null {
    if (hasReadFailed) return <ErrorState onRetry={query.refetch} />;
    // Without currentData, `data` is the result of the previous search.
    return query.currentData === undefined ? <LoadingState /> : emptyState;
  }

  function handleEndReached(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      testID="paged-list"
      tabIndex={0}
      data={items}
      renderItem={({ item, index }) => renderItem(item, items[index - 1])}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={renderWithoutItems()}
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <InlineError
            message={t('readFailed.inline')}
            onRetry={query.fetchNextPage}
          />
        ) : null
      }
      onEndReached={handleEndReached}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
});
