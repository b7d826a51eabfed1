import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThoughtRecordStatistics } from '../../domain/activityStatistics';
import type { DistortionCounts, DistortionId } from '../../domain/distortion';
import { AppText } from '../common/AppText';
import { InsightCard } from '../common/InsightCard';
import { Statistic, StatisticRow } from '../common/Statistic';
import { CardEmptyState } from './CardEmptyState';
import { TopDistortions } from './TopDistortions';

interface Props {
  statistics: ThoughtRecordStatistics;
  distortionCounts: DistortionCounts;
  onOpenDistortion: (distortionId: DistortionId) => void;
  onWrite: () => void;
}

export function ThoughtRecordsCard({
  statistics: { completeCount, draftCount, meanIntensityChange },
  distortionCounts,
  onOpenDistortion,
  onWrite,
}: Props): ReactNode {
  const { t } = useTranslation('progress');

  function formatChange(change: number): string {
    if (change === 0) return '0';
    const amount = Math.abs(change);
    return t(change < 0 ? 'thoughts.decrease' : 'thoughts.increase', {
      amount,
    });
  }

  if (completeCount + draftCount === 0) {
    return (
      <InsightCard title={t('thoughts.title')}>
        <CardEmptyState
          icon="swap-horizontal"
          accent="blue"
          message={t('thoughts.empty')}
          actionLabel={t('thoughts.write')}
          onAction={onWrite}
        />
      </InsightCard>
    );
  }

  return (
    <InsightCard title={t('thoughts.title')}>
      <StatisticRow>
        <Statistic value={completeCount} label={t('thoughts.complete')} />
        <Statistic
          value={draftCount}
          label={t('thoughts.drafts', { count: draftCount })}
        />
        <Statistic
          value={
            meanIntensityChange === null
              ? t('noValue')
              : formatChange(meanIntensityChange)
          }
          label={t('thoughts.intensityChange')}
        />
      </StatisticRow>
      <AppText variant="label" tone="secondary">
        {t(
          meanIntensityChange === null
            ? 'thoughts.notRerated'
            : 'thoughts.intensityMeaning'
        )}
      </AppText>
      <TopDistortions counts={distortionCounts} onOpen={onOpenDistortion} />
    </InsightCard>
  );
}
