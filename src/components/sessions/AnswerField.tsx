import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { TextField } from '../common/TextField';

interface Props {
  initialAnswer: string;
  onChange: (answer: string) => void;
}

/** Owns its text, so a keystroke re-renders only this field. */
export function AnswerField({ initialAnswer, onChange }: Props): ReactNode {
  const { t } = useTranslation('paths');
  const { colors, cardShadow } = useTheme();
  const [answer, setAnswer] = useState(initialAnswer);

  function handleChangeText(text: string): void {
    setAnswer(text);
    onChange(text);
  }

  return (
    <TextField
      label={t('prompt.label')}
      isLabelHidden
      placeholder={t('prompt.placeholder')}
      variant="reading"
      value={answer}
      onChangeText={handleChangeText}
      style={[
        styles.input,
        { backgroundColor: colors.card, boxShadow: cardShadow },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 168,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    borderRadius: RADII.card,
  },
});
