import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { InsightCard } from '../../components/common/InsightCard';
import { MoodIllustration } from '../../components/mood/MoodIllustration';
import { MIN_INSIGHT_ENTRY_COUNT } from '../../domain/moodInsights';
import { useListMoodDraftsQuery } from '../../store/moodApi';

interface Props {
  entryCount: number;
  onCheckIn: () => void;
}

/** Says how many check-ins the chart needs. Above an editor draft it has no picture or action. */
export function TooFewCheckInsCard({
  entryCount,
  onCheckIn,
}: Props): ReactNode {
  const { t } = useTranslation('mood');
  const { data: drafts = [] } = useListMoodDraftsQuery();
  const title = t('tooFewEntries.title');
  const missingCount = MIN_INSIGHT_ENTRY_COUNT - entryCount;
  const message =
    entryCount === 0
      ? t('tooFewEntries.first')
      : t('tooFewEntries.remaining', { count: missingCount });

  if (drafts.length > 0) {
    return (
      <InsightCard title={title}>
        <AppText variant="label" tone="secondary">
          {message}
        </AppText>
      </InsightCard>
    );
  }
  return (
    <Card>
      <EmptyState
        illustration={<MoodIllustration />}
        title={title}
        message={message}
        actionLabel={t('checkIn')}
        onAction={onCheckIn}
      />
    </Card>
  );
}
