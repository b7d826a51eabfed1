import { useState, type ReactNode } from 'react';

import { ErrorState } from '../../components/common/ErrorState';
import { LoadingState } from '../../components/common/LoadingState';
import { PagedList } from '../../components/common/PagedList';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { MoodEntryCard } from '../../components/mood/MoodEntryCard';
import { MOOD_RANGES, type MoodRangeLength } from '../../domain/moodInsights';
import { useToday } from '../../hooks/useToday';
import { combineQueries } from '../../store/combineQueries';
import {
  useGetMoodInsightsQuery,
  useListMoodHistoryInfiniteQuery,
} from '../../store/moodApi';
import type { CheckInParams } from './MoodCheckInSheet';
import { MoodHistoryHeader } from './MoodHistoryHeader';
import { MoodInsightCards } from './MoodInsightCards';

interface Props {
  onOpenCheckIn: (params: CheckInParams) => void;
}

/** Mood insights, above the history of check-ins. */
export function MoodSection({ onOpenCheckIn }: Props): ReactNode {
  const endDate = useToday();
  const [dayCount, setDayCount] = useState<MoodRangeLength>(MOOD_RANGES[0]);
  const historyQuery = useListMoodHistoryInfiniteQuery();
  const { data, isError, refetch } = combineQueries({
    // While another range loads, `data` holds the previous one, so the list does not jump.
    insights: useGetMoodInsightsQuery({ endDate, dayCount }),
    history: {
      ...historyQuery,
      // The list reports a failed later page in its footer.
      isError: historyQuery.isError && !historyQuery.isFetchNextPageError,
    },
  });

  if (isError || !data) {
    return (
      <ScreenScrollView>
        {isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}
      </ScreenScrollView>
    );
  }

  return (
    <PagedList
      query={historyQuery}
      renderItem={entry => (
        <MoodEntryCard entry={entry} onOpen={onOpenCheckIn} />
      )}
      header={
        <>
          <MoodInsightCards
            insights={data.insights}
            onChangeRange={setDayCount}
            onCheckIn={() => onOpenCheckIn({})}
          />
          <MoodHistoryHeader
            hasEntries={data.insights.totalEntryCount > 0}
            onOpen={onOpenCheckIn}
          />
        </>
      }
      emptyState={null}
    />
  );
}
