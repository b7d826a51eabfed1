import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Quote } from '../../domain/quote';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  quote: Quote;
  overline?: string;
  /** Uses smaller text and spacing, where height is short. */
  isDense?: boolean;
  onPress?: () => void;
  /** Follows the attribution. */
  children?: ReactNode;
}

export function QuoteCard({
  quote,
  overline,
  isDense = false,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Card onPress={onPress} style={isDense && styles.dense}>
      {overline !== undefined && (
        <AppText variant="overline" tone="gold">
          {overline}
        </AppText>
      )}
      <AppText variant={isDense ? 'quoteSmall' : 'quote'}>{quote.text}</AppText>
      {/* A source that does not fit beside the author wraps as a whole. */}
      <View style={styles.attribution}>
        <AppText variant="label" tone="secondary">
          <AppText variant="labelSemibold" tone={overline ? 'primary' : 'gold'}>
            {quote.author}
          </AppText>
          {'\u00A0·'}
        </AppText>
        <AppText variant="label" tone="secondary">
          {quote.source}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  dense: { gap: SPACING.xs, paddingVertical: SPACING.md },
});
