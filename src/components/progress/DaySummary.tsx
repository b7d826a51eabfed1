import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  title: string;
  description: string;
}

/** Says what was done on the heat map's selected day. */
export function DaySummary({ title, description }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.panel, { backgroundColor: colors.input }]}>
      <AppText variant="labelSemibold">{title}</AppText>
      <AppText variant="label" tone="secondary">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 58,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.tile,
  },
});
