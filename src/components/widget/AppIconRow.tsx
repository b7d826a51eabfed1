import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, FIXED_COLORS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { AppIcon } from './AppIcon';

const ICON_SIZE = 58;

/** Footing's icon beside three blank ones, as on a home screen. */
export function AppIconRow(): ReactNode {
  return (
    <View style={styles.row}>
      <AppIcon style={styles.icon} />
      <View style={styles.icon} />
      <View style={styles.icon} />
      <View style={styles.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADII.tile,
    overflow: 'hidden',
    backgroundColor: applyOpacity(FIXED_COLORS.onFill, 0.2),
  },
});
