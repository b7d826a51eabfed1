import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DateRange } from '../../domain/heatMap';
import {
  DAYS_PER_WEEK,
  shiftLocalDate,
  type LocalDate,
} from '../../domain/localDate';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface Props {
  label: string;
  page: DateRange;
  weekCount: number;
  /** The span of all pages. */
  bounds: DateRange;
  /** Receives the last date of the adjacent page, which can be after `bounds`. */
  onSelectDate: (date: LocalDate) => void;
}

export function HeatMapPager({
  label,
  page,
  weekCount,
  bounds,
  onSelectDate,
}: Props): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.earlier')}
        isPlain
        isDisabled={page.startDate === bounds.startDate}
        onPress={() => onSelectDate(shiftLocalDate(page.startDate, -1))}
      />
      <AppText variant="label" tone="secondary" isCentered style={styles.label}>
        {label}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('calendar.later')}
        isPlain
        isDisabled={page.endDate === bounds.endDate}
        onPress={() =>
          onSelectDate(shiftLocalDate(page.endDate, weekCount * DAYS_PER_WEEK))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -SPACING.md,
    marginVertical: -SPACING.sm,
  },
  label: { flex: 1, paddingVertical: SPACING.sm },
});
