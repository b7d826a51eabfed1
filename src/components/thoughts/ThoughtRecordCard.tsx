import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ThoughtListItem } from '../../domain/thoughtRecordListItem';
import { useDateLabels } from '../../hooks/useDateLabels';
import { layoutStyles, SPACING } from '../../theme/layout';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HighlightedText } from '../common/HighlightedText';
import { RecordStatus } from './RecordStatus';

const GLYPH_SIZE = 24;

interface Props {
  item: ThoughtListItem;
  searchWords: readonly string[];
  onOpen: (item: ThoughtListItem) => void;
}

export const ThoughtRecordCard = memo(function ThoughtRecordCard({
  item,
  searchWords,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation(['thoughts', 'common']);
  const { formatRelativeDate, localiseTimestamp } = useDateLabels();
  const { thoughtExcerpt, passage } = item;
  const date = item.localDate ?? localiseTimestamp(item.timestamp).date;
  return (
    <Card onPress={() => onOpen(item)} style={styles.card}>
      <View style={[layoutStyles.spacedRow, styles.dateRow]}>
        <AppText variant="overline" tone="secondary">
          {formatRelativeDate(date)}
        </AppText>
        <View style={[layoutStyles.wrappingRow, styles.glyphs]}>
          {item.distortionIds.map(id => (
            <DistortionGlyph key={id} distortionId={id} size={GLYPH_SIZE} />
          ))}
        </View>
      </View>
      {thoughtExcerpt === '' ? (
        <AppText variant="quote" tone="secondary">
          {t('list.noThought')}
        </AppText>
      ) : (
        <AppText variant="quote" numberOfLines={3}>
          <HighlightedText
            text={t('common:quoted', { text: thoughtExcerpt })}
            searchWords={searchWords}
          />
        </AppText>
      )}
      {passage && (
        <AppText
          variant="label"
          tone="secondary"
          numberOfLines={searchWords.length === 0 ? 2 : 3}
        >
          {passage.fieldName && (
            <AppText variant="labelSemibold">
              {t('list.passageLabel', {
                label: t(`labels.${passage.fieldName}`),
              })}
            </AppText>
          )}
          <HighlightedText text={passage.excerpt} searchWords={searchWords} />
        </AppText>
      )}
      <RecordStatus status={item.status} emotion={item.strongestEmotion} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.xs + 2, paddingTop: SPACING.md },
  dateRow: { minHeight: GLYPH_SIZE },
  glyphs: { flexShrink: 1, gap: SPACING.xs },
});
