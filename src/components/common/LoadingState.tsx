import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATIONS, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Card } from './Card';

const CARD_OPACITIES = [1, 0.7, 0.4];
const LINE_WIDTHS = ['35%', '90%', '65%'] as const;

/** Placeholder cards. They appear after a delay, so a fast read shows none. */
export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(DURATIONS.medium, withTiming(1), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.container, opacityStyle]}
    >
      {CARD_OPACITIES.map(cardOpacity => (
        <Card key={cardOpacity} style={{ opacity: cardOpacity }}>
          {LINE_WIDTHS.map(width => (
            <View
              key={width}
              style={[styles.line, { width, backgroundColor: colors.track }]}
            />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  line: { height: 12, marginVertical: SPACING.xs, borderRadius: RADII.pill },
});
