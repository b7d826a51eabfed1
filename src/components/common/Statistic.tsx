import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from './AppText';

interface Props {
  value: number | string;
  label: string;
  leading?: ReactNode;
}

/** A large figure above its label. Lay several out with `StatisticRow`. */
export function Statistic({ value, label, leading }: Props): ReactNode {
  const { t } = useTranslation();
  const text = typeof value === 'number' ? t('number', { value }) : value;
  return (
    <View
      accessible
      role="group"
      aria-label={`${text} ${label}`}
      style={layoutStyles.shrink}
    >
      <View style={styles.figure}>
        {leading}
        <AppText variant="statistic">{text}</AppText>
      </View>
      <AppText variant="label" tone="secondary">
        {label}
      </AppText>
    </View>
  );
}

export function StatisticRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layoutStyles.spacedRow, styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  row: { rowGap: SPACING.sm, columnGap: SPACING.sm },
});
