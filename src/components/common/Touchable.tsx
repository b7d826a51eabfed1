import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useHaptics } from '../../hooks/useHaptics';
import { DURATIONS } from '../../theme/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  /** Plays the selection haptic. Set it on controls that make a choice. */
  isChoice?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Its role is `button` unless given. */
export function Touchable({
  onPress,
  isChoice = false,
  style,
  ...pressableProps
}: Props): ReactNode {
  const playHaptic = useHaptics();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function animateScale(value: number): void {
    scale.set(withTiming(value, { duration: DURATIONS.short }));
  }

  function handlePress(): void {
    if (isChoice) playHaptic('selection');
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
