import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LocalDate } from '../../domain/localDate';
import type { Quote } from '../../domain/quote';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatDate } from '../../locales/formatDate';
import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import type { TextVariant } from '../../theme/typography';
import { Landscape } from '../art/Landscape';
import { LANDSCAPES } from '../art/landscapeShapes';
import { AppText } from '../common/AppText';

interface Props {
  quote: Quote;
  date: LocalDate;
}

const MAX_SHORT_QUOTE_LENGTH = 85;

function getQuoteVariant({ text }: Quote, isCompact: boolean): TextVariant {
  const isShort = text.length <= MAX_SHORT_QUOTE_LENGTH;
  if (isCompact) return isShort ? 'quoteLarge' : 'quoteMedium';
  return isShort ? 'quoteDisplay' : 'quoteLarge';
}

/** The quote of `date` in the sky of the night landscape. It leaves room for a floating header. */
export function QuoteScene({ quote, date }: Props): ReactNode {
  const { t } = useTranslation('quotes');
  const { top } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const nonBreakingDate = formatDate(date, 'dayMonth').replace(' ', '\u00A0');
  return (
    <View style={[styles.scene, { paddingTop: top }]}>
      <View style={[layoutStyles.column, styles.text]}>
        <AppText role="heading" variant="overline" tone="gold">
          {t('datedOverline', { date: nonBreakingDate })}
        </AppText>
        <AppText variant={getQuoteVariant(quote, isCompact)} selectable>
          {quote.text}
        </AppText>
        <View>
          <AppText variant="subheading">{quote.author}</AppText>
          <AppText tone="secondary">{quote.source}</AppText>
        </View>
      </View>
      <Landscape pathId="direction" style={styles.landscape} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The landscape's ground takes the place of the scroll view's bottom padding.
  scene: {
    flexGrow: 1,
    marginBottom: -SPACING.screen,
    backgroundColor: LANDSCAPES.direction.colors.skyTop,
  },
  text: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingTop: SIZES.touchTarget + SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  landscape: { aspectRatio: 1.8 },
});
