import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOODS, type Mood } from '../../domain/moodEntry';
import { useIsCompact } from '../../hooks/useIsCompact';
import { MOOD_ACCENTS } from '../../theme/accents';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { MoodFace } from '../art/MoodFace';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { useMoodName } from './useMoodName';

interface Props {
  selectedMood: Mood | null;
  onSelect: (mood: Mood) => void;
}

/** The five faces. Where five names do not fit, only the selected one is shown. */
export function MoodPicker({ selectedMood, onSelect }: Props): ReactNode {
  const { t } = useTranslation('mood');
  const getMoodName = useMoodName();
  const { accents } = useTheme();
  const isCompact = useIsCompact();

  function renderOption(mood: Mood): ReactNode {
    const isSelected = mood === selectedMood;
    const borderColor = isSelected
      ? accents[MOOD_ACCENTS[mood]].text
      : 'transparent';
    return (
      <Touchable
        key={mood}
        role="radio"
        aria-label={getMoodName(mood)}
        aria-checked={isSelected}
        isChoice
        onPress={() => onSelect(mood)}
        style={styles.option}
      >
        <View style={[styles.ring, { borderColor }]}>
          <MoodFace mood={mood} size={isCompact ? 46 : 56} />
        </View>
        {!isCompact && (
          <AppText
            variant={isSelected ? 'labelSemibold' : 'label'}
            tone={isSelected ? 'primary' : 'secondary'}
          >
            {getMoodName(mood)}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label={t('editor.moodLabel')}
        style={styles.options}
      >
        {MOODS.map(renderOption)}
      </View>
      {isCompact && selectedMood !== null && (
        <AppText
          aria-hidden
          variant="labelSemibold"
          tone={MOOD_ACCENTS[selectedMood]}
          isCentered
        >
          {getMoodName(selectedMood)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.xs },
  options: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.xs,
  },
  option: { alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
});
