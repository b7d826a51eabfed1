import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { applyOpacity } from '../../theme/colors';
import {
  getMaxFontScale,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { IsInSheetContext } from './sheetContexts';

export interface AppTextInputProps extends Omit<TextInputProps, 'maxLength'> {
  value: string;
  variant?: TextVariant;
}

/** A themed input with no box. It takes no `maxLength`, which would cut a paste. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, accents, colorScheme } = useTheme();
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  // On iOS, lineHeight shifts the text of a single-line input off centre.
  const { lineHeight, ...font } = TYPOGRAPHY[variant];
  return (
    <Input
      // A multiline input grows instead, so that the page can follow the caret.
      scrollEnabled={!inputProps.multiline}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={accents.blue.text}
      selectionColor={applyOpacity(accents.blue.fill, 0.6)}
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.input,
        font,
        inputProps.multiline && [styles.multiline, { lineHeight }],
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0 },
  multiline: { verticalAlign: 'top' },
});
