import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MoodFace } from '../../components/art/MoodFace';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { TextButton } from '../../components/common/TextButton';
import { Touchable } from '../../components/common/Touchable';
import { useMoodName } from '../../components/mood/useMoodName';
import { MOODS } from '../../domain/moodEntry';
import { useListMoodDraftsQuery } from '../../store/moodApi';
import { layoutStyles, SPACING } from '../../theme/layout';
import { MoodCheckInSheet, type CheckInParams } from './MoodCheckInSheet';

/** Subscribes to the drafts by itself, so that an autosave does not re-render the sheet. */
function ResumeDraftButton({
  onOpen,
}: {
  onOpen: (params: CheckInParams) => void;
}): ReactNode {
  const { t } = useTranslation('mood');
  const latestDraft = useListMoodDraftsQuery().data?.[0];
  if (!latestDraft) return null;
  return (
    <TextButton
      label={t('resumeDraft')}
      icon="create-outline"
      accent="violet"
      onPress={() => onOpen({ recordId: latestDraft.recordId })}
      style={styles.resume}
    />
  );
}

/** Home's mood card, with the sheet that it opens. */
export function MoodCheckInCard(): ReactNode {
  const { t } = useTranslation('mood');
  const getMoodName = useMoodName();
  const [sheetParams, setSheetParams] = useState<CheckInParams | null>(null);
  return (
    <Card style={styles.card}>
      <View style={layoutStyles.spacedRow}>
        <AppText role="heading" variant="subheading" style={styles.title}>
          {t('question')}
        </AppText>
        <TextButton label={t('checkIn')} onPress={() => setSheetParams({})} />
      </View>
      <View style={styles.faces}>
        {MOODS.map(mood => (
          <Touchable
            key={mood}
            aria-label={getMoodName(mood)}
            isChoice
            onPress={() => setSheetParams({ mood })}
          >
            <MoodFace mood={mood} size={46} />
          </Touchable>
        ))}
      </View>
      <ResumeDraftButton onOpen={setSheetParams} />
      {sheetParams && (
        <MoodCheckInSheet
          params={sheetParams}
          onClose={() => setSheetParams(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 2, paddingBottom: 14 },
  title: { flexShrink: 1, paddingVertical: SPACING.sm },
  faces: { flexDirection: 'row', justifyContent: 'space-between' },
  resume: {
    marginTop: SPACING.xs,
    marginBottom: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
