import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { TextField } from '../common/TextField';

interface Props {
  note: string;
  onChange: (note: string) => void;
}

/** Grows to show the whole note. Above the keyboard it scrolls instead, so the caret stays in view. */
export function MoodNoteField({ note, onChange }: Props): ReactNode {
  const { t } = useTranslation('mood');
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  return (
    <TextField
      label={t('editor.noteLabel')}
      isLabelHidden
      placeholder={t('editor.notePlaceholder')}
      value={note}
      onChangeText={onChange}
      scrollEnabled={isKeyboardVisible}
      style={[styles.input, isKeyboardVisible && styles.aboveKeyboard]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 74 },
  aboveKeyboard: { maxHeight: 120 },
});
