import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { Emotion } from '../../domain/thoughtRecord';
import { applyOpacity } from '../../theme/colors';
import { DURATIONS, layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

/** A bar that animates from `before` to `after`, over a translucent one that stays at `before`. */
export function IntensityBar({ emotion }: { emotion: Emotion }): ReactNode {
  const { name, before, after } = emotion;
  const latestIntensity = after ?? before;
  const { t } = useTranslation('thoughts');
  const { colors, accents } = useTheme();
  const fillColor = accents.blue.text;
  const beforeColor = applyOpacity(fillColor, 0.28);
  const percentage = useSharedValue(before);
  const widthStyle = useAnimatedStyle(() => ({
    width: `${percentage.get()}%`,
  }));

  useEffect(() => {
    const animation = withTiming(latestIntensity, { duration: DURATIONS.long });
    // The delay lets the screen's transition end first.
    percentage.set(withDelay(DURATIONS.long, animation));
  }, [percentage, latestIntensity]);

  return (
    <View
      accessible
      role="img"
      aria-label={
        after === null
          ? t('intensity.spoken', { name, before })
          : t('intensity.spokenChange', { name, before, after })
      }
      style={styles.container}
    >
      <View style={layoutStyles.spacedRow}>
        <AppText style={layoutStyles.shrink}>{name}</AppText>
        <AppText tone="secondary">
          {after !== null && `${before} → `}
          <AppText variant="bodySemibold">{latestIntensity}</AppText>
        </AppText>
      </View>
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View
          style={[
            styles.bar,
            { width: `${before}%`, backgroundColor: beforeColor },
          ]}
        />
        <Animated.View
          style={[styles.bar, { backgroundColor: fillColor }, widthStyle]}
        />
        {latestIntensity > before && (
          <View
            style={[
              styles.marker,
              { left: `${before}%`, backgroundColor: colors.card },
            ]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  track: { height: 10, borderRadius: RADII.pill },
  bar: { position: 'absolute', height: '100%', borderRadius: RADII.pill },
  marker: { position: 'absolute', width: 2, height: '100%' },
});
