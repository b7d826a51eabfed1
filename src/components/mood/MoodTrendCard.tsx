import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layOutMoodChart } from '../../domain/moodChart';
import {
  averageMoods,
  MOOD_RANGES,
  type MoodInsights,
  type MoodRangeLength,
} from '../../domain/moodInsights';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { SegmentedControl } from '../common/SegmentedControl';
import { Statistic, StatisticRow } from '../common/Statistic';
import { MoodChart } from './MoodChart';
import { MoodIllustration } from './MoodIllustration';

interface Props {
  insights: MoodInsights;
  onChangeRange: (dayCount: MoodRangeLength) => void;
  onCheckIn: () => void;
}

export function MoodTrendCard({
  insights: { days, range },
  onChangeRange,
  onCheckIn,
}: Props): ReactNode {
  const { t } = useTranslation('mood');
  const isCompact = useIsCompact();
  const { dayCount } = range;
  const { mean, entryCount } = averageMoods(days);
  const layout = layOutMoodChart(days, range);
  const rangeOptions = MOOD_RANGES.map(value => ({
    value,
    label: t('range.short', { dayCount: value }),
    accessibilityLabel: t('range.spoken', { dayCount: value }),
  }));

  return (
    <Card>
      <StatisticRow>
        {mean === null ? (
          <Statistic value={0} label={t('chart.entryCount')} />
        ) : (
          <Statistic
            value={mean.toFixed(1)}
            label={t('chart.average', { count: entryCount })}
          />
        )}
        <View style={isCompact && styles.wideControl}>
          <SegmentedControl
            options={rangeOptions}
            value={dayCount}
            onChange={onChangeRange}
          />
        </View>
      </StatisticRow>
      {mean === null ? (
        <EmptyState
          illustration={<MoodIllustration />}
          title={t('emptyRange.title', { dayCount })}
          message={t('emptyRange.message')}
          actionLabel={t('checkIn')}
          onAction={onCheckIn}
        />
      ) : (
        <MoodChart
          layout={layout}
          summary={t('chart.summary', {
            dayCount,
            count: layout.points.length,
            mean: mean.toFixed(1),
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  wideControl: { width: '100%' },
});
