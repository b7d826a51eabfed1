import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LONG_TEXT_LIMIT } from '../../domain/text';
import { useLimitError } from '../../hooks/useLimitError';
import { RADII, SIZES, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { AppTextInputProps } from './AppTextInput';
import { CharacterCounter } from './CharacterCounter';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';
import { FreeTextInput } from './FreeTextInput';

interface Props extends Omit<AppTextInputProps, 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  /** A guiding question below the label. */
  hint?: string;
  /** The field reports text over `characterLimit` itself, in preference to this. */
  error?: string | undefined;
  characterLimit?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

/** A labelled, growing text box with its counter and error. */
export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  characterLimit = LONG_TEXT_LIMIT,
  containerStyle,
  style,
  onFocus,
  ...inputProps
}: Props): ReactNode {
  const { colors, accents } = useTheme();
  const getLimitError = useLimitError();
  const [isFocused, setIsFocused] = useState(false);
  const message = getLimitError(inputProps.value, characterLimit) ?? error;
  const focusColor = isFocused ? accents.blue.text : 'transparent';
  const borderColor = message ? accents.red.text : focusColor;

  return (
    <View style={[styles.field, containerStyle]}>
      {!isLabelHidden && <FieldLabel label={label} hint={hint} />}
      <FreeTextInput
        aria-label={label}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { backgroundColor: colors.input, borderColor },
          style,
        ]}
        {...inputProps}
      />
      {message ? (
        <FieldError message={message} />
      ) : (
        <CharacterCounter text={inputProps.value} limit={characterLimit} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 2,
  },
});
