import { LinearGradient } from 'expo-linear-gradient';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, type AccentName } from '../../theme/colors';
import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

/** The height of the footer, which rises with the keyboard. */
export const FooterHeightContext = createContext(0);

export interface ScreenFrameProps {
  /** The colour of the glow at the top. */
  accent?: AccentName;
  /** Replaces the theme's background, as `#RRGGBB`. */
  backgroundColor?: string;
  /** Starts the content behind the status bar, with no glow and the header above it. */
  isFullBleed?: boolean;
  header?: ReactNode;
  /** The main actions. They stay above the keyboard and the safe area. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The layout of a screen. It needs no navigator or store; inside the navigator use `Screen`. */
export function ScreenFrame({
  accent = 'blue',
  backgroundColor,
  isFullBleed = false,
  header,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const { colors, accents } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const background = backgroundColor ?? colors.background;
  const glowColors: [string, string] =
    accent === 'blue'
      ? [colors.backgroundTint, background]
      : [
          applyOpacity(accents[accent].fill, 0.17),
          applyOpacity(accents[accent].fill, 0),
        ];

  return (
    <View style={[layoutStyles.fill, { backgroundColor: background }]}>
      {!isFullBleed && (
        <LinearGradient colors={glowColors} style={styles.glow} />
      )}
      <View
        style={[
          { paddingTop: insets.top },
          isFullBleed && styles.floatingHeader,
        ]}
      >
        {header && (
          <View style={[layoutStyles.column, styles.header]}>{header}</View>
        )}
      </View>
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={layoutStyles.fill}>{children}</View>
      </FooterHeightContext>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ backgroundColor: background }}
        >
          <LinearGradient
            colors={[applyOpacity(background, 0), background]}
            style={styles.footerFade}
          />
          <View style={[layoutStyles.column, styles.footer]}>{footer}</View>
        </KeyboardStickyView>
      )}
      <View style={{ height: insets.bottom }} />
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  header: {
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    pointerEvents: 'box-none',
  },
  floatingHeader: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footerFade: {
    position: 'absolute',
    top: -SPACING.lg,
    left: 0,
    right: 0,
    height: SPACING.lg,
    pointerEvents: 'none',
  },
});
