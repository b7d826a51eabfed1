import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Path } from '../../domain/path';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DURATIONS, layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { LANDSCAPES } from '../art/landscapeShapes';
import { AppText } from '../common/AppText';

interface Props {
  path: Path;
  isVisible: boolean;
}

/** Fades in behind the floating Back button, which would otherwise cover scrolled text. */
export function PathTitleBar({ path, isVisible }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: DURATIONS.short }),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.bar,
        { top, backgroundColor: LANDSCAPES[path.id].colors.skyTop },
        !isVisible && styles.hidden,
        opacityStyle,
      ]}
    >
      <View style={layoutStyles.column}>
        <AppText
          variant="heading"
          tone="onFill"
          numberOfLines={1}
          style={styles.title}
        >
          {isCompact ? path.shortTitle : path.title}
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: SIZES.touchTarget + 2 * SPACING.md,
    justifyContent: 'center',
  },
  hidden: { pointerEvents: 'none' },
  title: { marginLeft: SIZES.touchTarget + SPACING.md },
});
