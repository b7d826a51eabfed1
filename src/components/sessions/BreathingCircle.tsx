import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { BreathPhase } from '../../domain/breathing';
import { applyOpacity } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

const MIN_SCALE = 0.7;
const MIN_OPACITY = 0.35;
const DISC_INSETS = ['4%', '11%', '18%'] as const;

interface Props {
  phase: BreathPhase;
  isRunning: boolean;
}

/** Swells on an inhale and shrinks on an exhale. With reduced motion it fades instead. */
export function BreathingCircle({ phase, isRunning }: Props): ReactNode {
  const { fill } = useTheme().accents.teal;
  const isMotionReduced = useReducedMotion();
  const expansion = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: interpolate(expansion.get(), [0, 1], [MIN_OPACITY, 1]) }
      : {
          transform: [
            { scale: interpolate(expansion.get(), [0, 1], [MIN_SCALE, 1]) },
          ],
        }
  );

  // Uses the phase's remaining time, so the circle stays in step after a pause.
  const animatePhase = useEffectEvent(() => {
    expansion.set(
      withTiming(phase.name === 'inhale' ? 1 : 0, {
        duration: phase.remainingSeconds * 1_000,
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      })
    );
  });

  useEffect(() => {
    if (isRunning) animatePhase();
    return () => cancelAnimation(expansion);
  }, [expansion, isRunning, phase.name]);

  const discStyle = {
    backgroundColor: applyOpacity(fill, 0.14),
    boxShadow: `0 0 96px 40px ${applyOpacity(fill, 0.09)}`,
  };
  return (
    <Animated.View
      testID="breathing-circle"
      style={[StyleSheet.absoluteFill, animatedStyle]}
    >
      {DISC_INSETS.map(inset => (
        <View key={inset} style={[styles.disc, discStyle, { inset }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  disc: { position: 'absolute', borderRadius: RADII.pill },
});
