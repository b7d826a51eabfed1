import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import type { AccentName } from '../../theme/colors';
import { DURATIONS, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accent: AccentName;
}

/** Fills the free width of a row. Decorative: show the value as text beside it. */
export function ProgressBar({ fraction, accent }: ProgressBarProps): ReactNode {
  const { colors, accents } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${fraction * 100}%`, { duration: DURATIONS.medium }),
  }));
  const fillStyle = { backgroundColor: accents[accent].fill };
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.fill, fillStyle, widthStyle]} />
    </View>
  );
}

interface SegmentedBarProps {
  filledFlags: readonly boolean[];
  accent: AccentName;
}

/** A `ProgressBar` with one segment per step. */
export function SegmentedBar({
  filledFlags,
  accent,
}: SegmentedBarProps): ReactNode {
  const { colors, accents } = useTheme();
  return (
    <View style={styles.segments}>
      {filledFlags.map((isFilled, index) => (
        <View
          key={index}
          style={[
            styles.track,
            { backgroundColor: isFilled ? accents[accent].fill : colors.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: RADII.pill },
  fill: { height: '100%', borderRadius: RADII.pill },
  segments: { flex: 1, flexDirection: 'row', gap: SPACING.xs },
});
