import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MoodListItem } from '../../domain/moodEntry';
import { useDateLabels } from '../../hooks/useDateLabels';
import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { MoodFace } from '../art/MoodFace';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { useMoodName } from './useMoodName';

interface Props {
  entry: MoodListItem;
  /** Marks an editor draft. */
  isUnsaved?: boolean;
  onOpen: (params: { recordId: string }) => void;
}

export const MoodEntryCard = memo(function MoodEntryCard({
  entry: { id, mood, tags, excerpt, at, localDate },
  isUnsaved = false,
  onOpen,
}: Props): ReactNode {
  const { t } = useTranslation(['mood', 'common']);
  const { formatDateAndTime } = useDateLabels();
  const getMoodName = useMoodName();
  return (
    <Card onPress={() => onOpen({ recordId: id })} style={styles.card}>
      {mood ? (
        <MoodFace mood={mood} size={SIZES.touchTarget} />
      ) : (
        <IconTile icon="create-outline" accent="violet" />
      )}
      <View style={styles.body}>
        {isUnsaved && (
          <AppText variant="overline" tone="violet">
            {t('common:editorDraft.unsaved')}
          </AppText>
        )}
        <View style={layoutStyles.spacedRow}>
          <AppText variant="bodySemibold" style={layoutStyles.shrink}>
            {mood ? getMoodName(mood) : t('history.noMood')}
          </AppText>
          <AppText
            variant="caption"
            tone="secondary"
            style={layoutStyles.shrink}
          >
            {formatDateAndTime(localDate, at)}
          </AppText>
        </View>
        {tags.length > 0 && (
          <AppText variant="label" tone="secondary" numberOfLines={2}>
            {tags.join(' · ')}
          </AppText>
        )}
        {excerpt !== '' && (
          <AppText variant="label" numberOfLines={3} style={styles.note}>
            {excerpt}
          </AppText>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  body: { flex: 1, justifyContent: 'center' },
  note: { marginTop: SPACING.xs },
});
