import type { ReactNode } from 'react';

import { MoodTrendCard } from '../../components/mood/MoodTrendCard';
import { TopTagsCard } from '../../components/mood/TopTagsCard';
import { WeekdayCard } from '../../components/mood/WeekdayCard';
import { getWeekStart } from '../../domain/heatMap';
import {
  calculateWeekdayAverages,
  MIN_INSIGHT_ENTRY_COUNT,
  type MoodInsights,
  type MoodRangeLength,
} from '../../domain/moodInsights';
import { rankTags } from '../../domain/moodTags';
import { useServices } from '../../hooks/useServices';
import { TooFewCheckInsCard } from './TooFewCheckInsCard';

interface Props {
  insights: MoodInsights;
  onChangeRange: (dayCount: MoodRangeLength) => void;
  onCheckIn: () => void;
}

export function MoodInsightCards(props: Props): ReactNode {
  const { range, totalEntryCount, days, tagCounts } = props.insights;
  const { deviceLocale } = useServices();

  if (totalEntryCount < MIN_INSIGHT_ENTRY_COUNT) {
    return (
      <TooFewCheckInsCard
        entryCount={totalEntryCount}
        onCheckIn={props.onCheckIn}
      />
    );
  }

  const weekStart = getWeekStart(range.endDate, deviceLocale.getFirstWeekday());
  return (
    <>
      <MoodTrendCard {...props} />
      {days.length > 0 && (
        <>
          <WeekdayCard
            averages={calculateWeekdayAverages(days, weekStart)}
            dayCount={range.dayCount}
          />
          <TopTagsCard tagCounts={rankTags(tagCounts)} />
        </>
      )}
    </>
  );
}
