import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { DURATIONS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 180;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface Props {
  correctCount: number;
  total: number;
}

export function ScoreRing({ correctCount, total }: Props): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const { colors, accents } = useTheme();
  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));

  useEffect(() => {
    fraction.set(
      withTiming(correctCount / total, { duration: DURATIONS.long })
    );
  }, [fraction, correctCount, total]);

  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.score', { correctCount, total })}
      style={styles.ring}
    >
      <View style={styles.arcs}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.track} />
          {correctCount > 0 && (
            <AnimatedCircle
              {...CIRCLE}
              stroke={accents.green.fill}
              strokeLinecap="round"
              strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
              animatedProps={arcProps}
            />
          )}
        </Svg>
      </View>
      <AppText variant="statistic">
        {t('common:position', { position: correctCount, total })}
      </AppText>
      <AppText variant="label" tone="secondary">
        {t('summary.spotted')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // An SVG circle starts at its right edge; the arc starts at the top.
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
