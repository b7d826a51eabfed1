import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DAYS_PER_WEEK } from '../../domain/localDate';
import type { MoodChartLayout } from '../../domain/moodChart';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatDate } from '../../locales/formatDate';
import { ChartLabel } from '../common/ChartLabel';

/** Labels each day of a week, or the start, middle and end of a longer range. */
export function MoodDateAxis({
  columns,
}: Pick<MoodChartLayout, 'columns'>): ReactNode {
  const { t } = useTranslation();
  const weekdayStyle = useIsCompact() ? 'weekdayInitial' : 'shortWeekday';

  if (columns.length <= DAYS_PER_WEEK) {
    return (
      <View aria-hidden style={styles.axis}>
        {columns.map(({ date, width }) => (
          <View
            key={date}
            style={[styles.column, { width: `${width * 100}%` }]}
          >
            <ChartLabel style={styles.weekday}>
              {formatDate(date, weekdayStyle)}
            </ChartLabel>
          </View>
        ))}
      </View>
    );
  }

  const middleIndex = Math.floor((columns.length - 1) / 2);
  return (
    <View aria-hidden style={styles.axis}>
      {columns
        .filter((_, index) => index === 0 || index === middleIndex)
        .map(({ date }) => (
          <ChartLabel key={date}>
            {formatDate(date, 'shortDayMonth')}
          </ChartLabel>
        ))}
      <ChartLabel>{t('today')}</ChartLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { alignItems: 'center' },
  weekday: { width: 32, textAlign: 'center' },
});
