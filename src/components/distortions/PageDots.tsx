import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type AccentName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface Props {
  pageIndex: number;
  pageCount: number;
  accent: AccentName;
}

/** Decorative: show the position as text too. */
export function PageDots({ pageIndex, pageCount, accent }: Props): ReactNode {
  const { accents } = useTheme();
  const currentStyle = {
    width: SPACING.screen,
    backgroundColor: accents[accent].fill,
  };
  const otherStyle = {
    backgroundColor: applyOpacity(accents.neutral.fill, 0.3),
  };
  return (
    <View style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex ? currentStyle : otherStyle]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});
