import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import type { Settings } from '../../domain/settings';
import { FIXED_COLORS, THEMES, type ColorScheme } from '../../theme/colors';
import { RADII } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

const RIGHT_HALF = 'M58 0H100V72H42Z';

interface Props {
  appearance: Settings['appearance'];
}

/** A miniature screen in `appearance`. `system` is half light and half dark. */
export function ThemeThumbnail({ appearance }: Props): ReactNode {
  const { colors } = useTheme();
  const clipId = useId();
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 72"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={RIGHT_HALF} />
          </ClipPath>
        </Defs>
        <MiniatureScreen
          colorScheme={appearance === 'dark' ? 'dark' : 'light'}
        />
        {appearance === 'system' && (
          <G clipPath={`url(#${clipId})`}>
            <MiniatureScreen colorScheme="dark" />
          </G>
        )}
      </Svg>
      <View style={[styles.outline, { borderColor: colors.border }]} />
    </View>
  );
}

function MiniatureScreen({
  colorScheme,
}: {
  colorScheme: ColorScheme;
}): ReactNode {
  const { colors, accents } = THEMES[colorScheme];
  const [buttonColor] = FIXED_COLORS.primaryGradient;
  return (
    <G strokeLinecap="round">
      <Rect width={100} height={72} fill={colors.background} />
      <Path d="M14 13h30" stroke={colors.text} strokeWidth={5} />
      <Rect x={10} y={22} width={80} height={23} rx={8} fill={colors.card} />
      <Circle cx={22} cy={33.5} r={5.5} fill={accents.gold.fill} />
      <Path
        d="M35 30h44M35 37h28"
        stroke={colors.textSecondary}
        strokeWidth={3}
        opacity={0.5}
      />
      <Path d="M16 57h68" stroke={buttonColor} strokeWidth={12} />
    </G>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    aspectRatio: 100 / 72,
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
