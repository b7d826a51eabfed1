import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FIXED_COLORS, type AccentName, type Theme } from '../../theme/colors';
import {
  getMaxFontScale,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export type Tone = 'primary' | 'secondary' | 'onFill' | AccentName;

export function getToneColor({ colors, accents }: Theme, tone: Tone): string {
  if (tone === 'primary') return colors.text;
  if (tone === 'secondary') return colors.textSecondary;
  if (tone === 'onFill') return FIXED_COLORS.onFill;
  return accents[tone].text;
}

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'primary',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactNode {
  const color = getToneColor(useTheme(), tone);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        TYPOGRAPHY[variant],
        { color },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
