import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Emotion } from '../../domain/thoughtRecord';
import {
  clampIntensity,
  replaceEmotion,
} from '../../domain/thoughtRecordEmotions';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Chip, ChipGroup } from '../common/Chip';
import { FieldLabel } from '../common/FieldLabel';
import { LabelledSlider } from '../common/LabelledSlider';

interface Props {
  emotions: readonly Emotion[];
  onChange: (emotions: Emotion[]) => void;
}

/** Sets the `after` of each emotion. While it is unset, its slider shows `before`. */
export function ReratingField({ emotions, onChange }: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  const { colors } = useTheme();

  function rerateEmotion(emotion: Emotion, after: number | null): void {
    onChange(replaceEmotion(emotions, { ...emotion, after }));
  }

  function renderSlider(emotion: Emotion): ReactNode {
    const { name, before, after } = emotion;
    const isUnchanged = after === before;
    return (
      <View key={name} style={[styles.emotion, { borderColor: colors.border }]}>
        <LabelledSlider
          label={name}
          accessibilityLabel={t('intensity.after', { name })}
          value={after ?? before}
          valueText={
            after === null
              ? t('intensity.was', { before })
              : t('intensity.change', { before, after })
          }
          accent={after === null ? 'neutral' : 'blue'}
          onChange={value => rerateEmotion(emotion, clampIntensity(value))}
        />
        <ChipGroup>
          <Chip
            label={t('intensity.unchanged')}
            accessibilityLabel={t('intensity.unchangedLabel', { name })}
            isSelected={isUnchanged}
            onPress={() => rerateEmotion(emotion, isUnchanged ? null : before)}
          />
        </ChipGroup>
      </View>
    );
  }

  if (emotions.length === 0) return null;
  return (
    <View style={styles.field}>
      <FieldLabel label={t('labels.rerating')} hint={t('hints.rerating')} />
      {emotions.map(renderSlider)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  emotion: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
