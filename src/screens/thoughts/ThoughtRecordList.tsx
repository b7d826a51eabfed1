import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoResultsState } from '../../components/common/NoResultsState';
import { PagedList } from '../../components/common/PagedList';
import { SearchField } from '../../components/common/SearchField';
import { ThoughtRecordCard } from '../../components/thoughts/ThoughtRecordCard';
import type { ThoughtListItem } from '../../domain/thoughtRecordListItem';
import { useSearch } from '../../hooks/useSearch';
import { useSearchThoughtRecordsInfiniteQuery } from '../../store/thoughtRecordsApi';
import { NoRecordsState } from './NoRecordsState';
import { UnsavedThoughtRecords } from './UnsavedThoughtRecords';

export function ThoughtRecordList(): ReactNode {
  const { t } = useTranslation('thoughts');
  const navigation = useNavigation();
  const search = useSearch();
  const query = useSearchThoughtRecordsInfiniteQuery(search.words);
  const isSearching = search.words.length > 0;
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;
  const hasSearchField = isSearching || !(query.isLoading || isEmpty);

  const openItem = useCallback(
    ({ id, status }: ThoughtListItem) =>
      navigation.navigate(
        status === 'complete' ? 'ThoughtRecordDetail' : 'ThoughtRecordEditor',
        { recordId: id }
      ),
    [navigation]
  );

  return (
    <PagedList
      query={query}
      renderItem={item => (
        <ThoughtRecordCard
          item={item}
          searchWords={search.words}
          onOpen={openItem}
        />
      )}
      header={
        <>
          {hasSearchField && (
            <SearchField
              key={search.fieldKey}
              label={t('search')}
              onSearch={search.setQuery}
            />
          )}
          {!isSearching && <UnsavedThoughtRecords onOpen={openItem} />}
        </>
      }
      emptyState={
        isSearching ? (
          <NoResultsState onClearSearch={search.clearQuery} />
        ) : (
          <NoRecordsState />
        )
      }
    />
  );
}
