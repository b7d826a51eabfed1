import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { applyOpacity, type AccentName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Touchable } from './Touchable';

interface Props extends Pick<ViewProps, 'style' | 'aria-label' | 'onLayout'> {
  /** Tints the top left corner. */
  glowAccent?: AccentName;
  /** Removes the padding and clips, for content such as artwork that reaches the edge. */
  isFullBleed?: boolean;
  /** Makes the whole card one button, which must contain no other control. */
  onPress?: (() => void) | undefined;
  children: ReactNode;
}

export function Card({
  glowAccent,
  isFullBleed = false,
  onPress,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const { colors, accents, cardShadow } = useTheme();
  const cardStyle = [
    styles.card,
    isFullBleed ? styles.fullBleed : styles.padded,
    {
      backgroundColor: colors.card,
      borderColor: colors.border,
      boxShadow: cardShadow,
    },
    style,
  ];
  const glow = glowAccent && (
    <LinearGradient
      colors={[
        applyOpacity(accents[glowAccent].fill, 0.14),
        applyOpacity(accents[glowAccent].fill, 0),
      ]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.6, y: 0.8 }}
      style={styles.glow}
    />
  );

  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps}>
      {glow}
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} {...viewProps}>
      {glow}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, borderWidth: 1 },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  fullBleed: { overflow: 'hidden' },
  glow: { position: 'absolute', inset: 0, borderRadius: RADII.card - 1 },
});
