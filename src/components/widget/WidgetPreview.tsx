import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '../../domain/quote';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADII, SPACING } from '../../theme/layout';
import {
  getWidgetCardColor,
  WIDGET_COLORS,
  WIDGET_TEXT_SHADOW,
} from '../../theme/widgetColors';
import { AppText } from '../common/AppText';
import { AppIconRow } from './AppIconRow';

const WALLPAPER_COLORS = [
  WIDGET_COLORS.backdropStart,
  WIDGET_COLORS.backdropEnd,
  WIDGET_COLORS.wallpaperEnd,
] as const;

// The widget shrinks its text from about this many characters.
const LONG_QUOTE_LENGTH = 100;

interface Props {
  quote: Quote;
  opacity: number;
}

/** A picture of the widget on a sample home screen. */
export function WidgetPreview({ quote, opacity }: Props): ReactNode {
  const { t } = useTranslation('widget');
  const isCompact = useIsCompact();
  const hasSmallText = isCompact || quote.text.length > LONG_QUOTE_LENGTH;
  const labelVariant = hasSmallText ? 'caption' : 'labelSemibold';
  return (
    <View
      accessible
      role="img"
      aria-label={t('previewLabel', { opacity, text: quote.text })}
      style={[styles.homeScreen, isCompact && styles.compactHomeScreen]}
    >
      <LinearGradient
        colors={WALLPAPER_COLORS}
        start={{ x: 0.15, y: 0 }}
        end={{ x: 0.85, y: 1 }}
        style={styles.wallpaper}
      />
      <View testID="fixed-size-text" style={styles.content}>
        <View
          testID="widget-card"
          style={[
            styles.card,
            isCompact && styles.compactCard,
            { backgroundColor: getWidgetCardColor(opacity) },
          ]}
        >
          <AppText
            variant={hasSmallText ? 'quoteSmall' : 'quoteMedium'}
            allowFontScaling={false}
            style={styles.text}
          >
            {quote.text}
          </AppText>
          <AppText
            variant={labelVariant}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.text}
          >
            <AppText variant={labelVariant} style={styles.author}>
              {quote.author}
            </AppText>
            {` · ${quote.source}`}
          </AppText>
        </View>
        {!isCompact && <AppIconRow />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  compactHomeScreen: { paddingHorizontal: SPACING.sm },
  wallpaper: { position: 'absolute', inset: 0, borderRadius: RADII.card },
  content: { width: '100%', maxWidth: 380, gap: SPACING.xl },
  card: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.card },
  compactCard: { paddingHorizontal: SPACING.md },
  text: { ...WIDGET_TEXT_SHADOW, color: WIDGET_COLORS.quoteText },
  author: { color: WIDGET_COLORS.authorText },
});
