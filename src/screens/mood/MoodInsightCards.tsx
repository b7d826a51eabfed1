import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { MoodIllustration } from '../../components/mood/MoodIllustration';
import { MoodTrendCard } from '../../components/mood/MoodTrendCard';
import { TopTagsCard } from '../../components/mood/TopTagsCard';
import { WeekdayCard } from '../../components/mood/WeekdayCard';
import { getWeekStart } from '../../domain/heatMap';
import {
  averageByWeekday,
  MIN_INSIGHT_ENTRY_COUNT,
  type MoodInsights,
  type MoodRangeLength,
} from '../../domain/moodInsights';
import { rankTags } from '../../domain/moodTags';
import { useServices } from '../../hooks/useServices';

interface Props {
  insights: MoodInsights;
  onChangeRange: (dayCount: MoodRangeLength) => void;
  onCheckIn: () => void;
}

export function MoodInsightCards(props: Props): ReactNode {
  const { range, totalEntryCount, days, tagCounts } = props.insights;
  const { t } = useTranslation('mood');
  const { deviceLocale } = useServices();
  const missingCount = MIN_INSIGHT_ENTRY_COUNT - totalEntryCount;

  if (missingCount > 0) {
    return (
      <Card>
        <EmptyState
          illustration={<MoodIllustration />}
          title={t('tooFewEntries.title')}
          message={
            totalEntryCount === 0
              ? t('tooFewEntries.first')
              : t('tooFewEntries.remaining', { count: missingCount })
          }
          actionLabel={t('checkIn')}
          onAction={props.onCheckIn}
        />
      </Card>
    );
  }

  const weekStart = getWeekStart(range.endDate, deviceLocale.getFirstWeekday());
  return (
    <>
      <MoodTrendCard {...props} />
      {days.length > 0 && (
        <>
          <WeekdayCard
            averages={averageByWeekday(days, weekStart)}
            dayCount={range.dayCount}
          />
          <TopTagsCard tagCounts={rankTags(tagCounts)} />
        </>
      )}
    </>
  );
}
