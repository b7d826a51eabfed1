import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { JournalListItem } from '../../domain/journalEntry';
import { formatDate } from '../../locales/formatDate';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { HighlightedText } from '../common/HighlightedText';

interface Props {
  entry: JournalListItem;
  searchWords: readonly string[];
  /** Marks an editor draft. */
  isUnsaved?: boolean;
  onOpen: (id: string) => void;
}

export const JournalEntryCard = memo(function JournalEntryCard({
  entry,
  searchWords,
  isUnsaved = false,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={() => onOpen(entry.id)} style={styles.card}>
      <View style={styles.date}>
        <AppText variant="overline" tone="secondary">
          {formatDate(entry.localDate, 'shortWeekday')}
        </AppText>
        <AppText variant="heading">
          {formatDate(entry.localDate, 'day')}
        </AppText>
      </View>
      <View style={layoutStyles.fill}>
        {isUnsaved && (
          <AppText variant="overline" tone="violet">
            {t('editorDraft.unsaved')}
          </AppText>
        )}
        {entry.title ? (
          <AppText variant="bodySemibold" numberOfLines={2}>
            <HighlightedText text={entry.title} searchWords={searchWords} />
          </AppText>
        ) : null}
        <AppText
          variant="label"
          tone={entry.title ? 'secondary' : 'primary'}
          numberOfLines={entry.title && searchWords.length === 0 ? 2 : 3}
        >
          <HighlightedText text={entry.excerpt} searchWords={searchWords} />
        </AppText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  date: { minWidth: 36, alignItems: 'center', paddingTop: 2 },
});
