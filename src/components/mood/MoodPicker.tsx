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

// Five names must share one line of a 320-point screen.
const MAX_NAME_SCALE = 1.35;

interface Props {
  selectedMood: Mood | null;
  onSelect: (mood: Mood) => void;
}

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
        <AppText
          testID="fixed-size-text"
          variant={isSelected ? 'labelSemibold' : 'label'}
          tone={isSelected ? 'primary' : 'secondary'}
          maxFontSizeMultiplier={MAX_NAME_SCALE}
        >
          {getMoodName(mood)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('editor.moodLabel')}
      style={styles.options}
    >
      {MOODS.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.xs,
  },
  option: { alignItems: 'center', gap: SPACING.xs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
});
