import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { NoResultsState } from '../../components/common/NoResultsState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { TitleHeader } from '../../components/common/TitleHeader';
import { DailyPromptCard } from '../../components/journal/DailyPromptCard';
import { JournalEntryCard } from '../../components/journal/JournalEntryCard';
import { getDailyJournalPrompt } from '../../content/journalPromptCatalogue';
import type { JournalListItem } from '../../domain/journalEntry';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useSearch } from '../../hooks/useSearch';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { useSearchJournalInfiniteQuery } from '../../store/journalApi';
import { SPACING } from '../../theme/layout';
import { NoEntriesState } from './NoEntriesState';
import { UnsavedJournalEntries } from './UnsavedJournalEntries';

function getYearMonth(entry: JournalListItem | undefined): string | undefined {
  return entry?.localDate.slice(0, 'YYYY-MM'.length);
}

export function JournalScreen({
  navigation,
}: TabScreenProps<'Journal'>): ReactNode {
  const { t } = useTranslation('journal');
  const { formatCalendarDate } = useDateLabels();
  const prompt = getDailyJournalPrompt(useToday());
  const search = useSearch();
  const query = useSearchJournalInfiniteQuery(search.words);
  const isSearching = search.words.length > 0;

  const openEntry = useCallback(
    (recordId: string) => navigation.navigate('JournalEditor', { recordId }),
    [navigation]
  );

  function startEntry(): void {
    navigation.navigate('JournalEditor');
  }

  function renderEntry(
    entry: JournalListItem,
    previousEntry: JournalListItem | undefined
  ): ReactElement {
    return (
      <>
        {getYearMonth(entry) !== getYearMonth(previousEntry) && (
          <AppText role="heading" variant="subheading" style={styles.month}>
            {formatCalendarDate(entry.localDate, 'month')}
          </AppText>
        )}
        <JournalEntryCard
          entry={entry}
          searchWords={search.words}
          onOpen={openEntry}
        />
      </>
    );
  }

  return (
    <Screen
      header={
        <>
          <TitleHeader overline={t('overline')} title={t('title')}>
            <IconButton icon="add" label={t('newEntry')} onPress={startEntry} />
          </TitleHeader>
          <SearchField
            key={search.fieldKey}
            label={t('search')}
            onSearch={search.setQuery}
          />
        </>
      }
    >
      <PagedList
        // A new search starts at the top of its results.
        key={search.words.join(' ')}
        query={query}
        renderItem={renderEntry}
        header={
          !isSearching && (
            <>
              <UnsavedJournalEntries onOpen={openEntry} />
              <DailyPromptCard
                prompt={prompt}
                onWrite={() => navigation.navigate('JournalEditor', { prompt })}
              />
            </>
          )
        }
        emptyState={
          isSearching ? (
            <NoResultsState onClearSearch={search.clearQuery} />
          ) : (
            <NoEntriesState onWrite={startEntry} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { marginTop: SPACING.xs, marginBottom: SPACING.md },
});
