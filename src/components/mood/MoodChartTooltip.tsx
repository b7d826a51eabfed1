import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

// Larger text would wrap and cover the range control.
const MAX_TEXT_SCALE = 1.2;

interface Props {
  text: string;
  /** The point's horizontal position, from 0 to 1. */
  position: number;
  /** The point's distance from the bottom of the chart. */
  bottom: number;
}

/** Floats above a point, where a finger does not cover it. */
export function MoodChartTooltip({ text, position, bottom }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.row, { bottom: bottom + SPACING.md }]}>
      {/* The spacers share the free width, so the text never leaves the chart. */}
      <View style={{ flexGrow: position }} />
      <View style={[styles.tooltip, { backgroundColor: colors.text }]}>
        <AppText
          testID="fixed-size-text"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          variant="caption"
          isCentered
          style={{ color: colors.card }}
        >
          {text}
        </AppText>
      </View>
      <View style={{ flexGrow: 1 - position }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.tile,
  },
});
