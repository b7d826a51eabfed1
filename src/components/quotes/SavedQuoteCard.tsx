import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SavedQuote } from '../../domain/quote';
import { useDateLabels } from '../../hooks/useDateLabels';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { QuoteCard } from './QuoteCard';

interface Props {
  quote: SavedQuote;
  onRemove: () => void;
}

export function SavedQuoteCard({ quote, onRemove }: Props): ReactNode {
  const { t } = useTranslation('quotes', { keyPrefix: 'favourites' });
  const { formatCalendarDate, localiseTimestamp } = useDateLabels();
  const { author, source, savedAt } = quote;
  const date = formatCalendarDate(localiseTimestamp(savedAt).date, 'dayMonth');
  return (
    <QuoteCard quote={quote}>
      <View style={[layoutStyles.row, styles.footer]}>
        <AppText variant="caption" tone="secondary" style={layoutStyles.fill}>
          {t('savedOn', { date })}
        </AppText>
        <IconButton
          icon="trash-outline"
          label={t('removeLabel', { author, source })}
          isPlain
          onPress={onRemove}
        />
      </View>
    </QuoteCard>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the card's padding.
  footer: { marginVertical: -SPACING.md, marginRight: -SPACING.md },
});
