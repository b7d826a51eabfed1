import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';

import { applyOpacity, FIXED_COLORS } from '../../theme/colors';
import { DURATIONS, RADII } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;
const TIMING = { duration: DURATIONS.short };

interface Props {
  title: string;
  subtitle: string;
  leading: ReactNode;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A `ListRow` that is one switch, so that the whole row is its touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: Props): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      isChoice
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={<SwitchIndicator isOn={isOn} />} />
    </Touchable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const progress = useDerivedValue(() => withTiming(isOn ? 1 : 0, TIMING));
  const fillStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_TRAVEL }],
  }));
  const backgroundColor = applyOpacity(colors.textSecondary, 0.4);
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View style={[styles.fill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.pill,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.primaryGradient[0],
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.onFill,
  },
});
