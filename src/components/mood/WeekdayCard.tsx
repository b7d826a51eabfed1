import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  findLowestWeekday,
  type WeekdayAverage,
} from '../../domain/moodInsights';
import { formatDate } from '../../locales/formatDate';
import { applyOpacity } from '../../theme/colors';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { ChartLabel } from '../common/ChartLabel';
import { InsightCard } from '../common/InsightCard';

const HEIGHT_PER_MOOD = 14;
const EMPTY_BAR_HEIGHT = 6;

interface Props {
  averages: readonly WeekdayAverage[];
  /** The length of the range that `averages` cover. */
  dayCount: number;
}

export function WeekdayCard({ averages, dayCount }: Props): ReactNode {
  const { t } = useTranslation('mood');
  const { colors, accents } = useTheme();
  const lowest = findLowestWeekday(averages);
  const caption = lowest
    ? t('weekdays.lowest', { weekday: formatDate(lowest.date, 'weekday') })
    : t('range.long', { dayCount });

  function getBarColor(average: WeekdayAverage): string {
    if (average.mean === null) return colors.track;
    return applyOpacity(accents.blue.fill, average === lowest ? 1 : 0.38);
  }

  function renderColumn(average: WeekdayAverage): ReactNode {
    const weekday = formatDate(average.date, 'weekday');
    const mean = average.mean?.toFixed(1);
    const height = average.mean
      ? average.mean * HEIGHT_PER_MOOD
      : EMPTY_BAR_HEIGHT;
    return (
      <View
        key={weekday}
        accessible
        role="group"
        aria-label={
          mean
            ? t('weekdays.average', { weekday, mean })
            : t('weekdays.noEntries', { weekday })
        }
        style={styles.column}
      >
        {mean !== undefined && <ChartLabel tone="primary">{mean}</ChartLabel>}
        <View
          style={[
            styles.bar,
            { height, backgroundColor: getBarColor(average) },
          ]}
        />
        <ChartLabel>{formatDate(average.date, 'weekdayInitial')}</ChartLabel>
      </View>
    );
  }

  return (
    <InsightCard title={t('weekdays.title')} caption={caption}>
      <View style={styles.columns}>{averages.map(renderColumn)}</View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  column: { width: '10.5%', alignItems: 'center', gap: SPACING.xs },
  bar: { alignSelf: 'stretch', borderRadius: 9 },
});
