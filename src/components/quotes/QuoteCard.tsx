import type { ReactNode } from 'react';

import type { Quote } from '../../domain/quote';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  quote: Quote;
  overline?: string;
  onPress?: () => void;
  /** Follows the attribution. */
  children?: ReactNode;
}

export function QuoteCard({
  quote,
  overline,
  onPress,
  children,
}: Props): ReactNode {
  return (
    <Card onPress={onPress}>
      {overline !== undefined && (
        <AppText variant="overline" tone="gold">
          {overline}
        </AppText>
      )}
      <AppText variant="quote">{quote.text}</AppText>
      <AppText variant="label" tone="secondary">
        <AppText variant="labelSemibold" tone={overline ? 'primary' : 'gold'}>
          {quote.author}
        </AppText>
        {` · ${quote.source}`}
      </AppText>
      {children}
    </Card>
  );
}
