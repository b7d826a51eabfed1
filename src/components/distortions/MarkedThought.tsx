import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { parseMarkedText } from '../../domain/markedText';
import type { AccentName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  thought: string;
  /** Highlights the marked words. With `null` they look like the rest. */
  accent: AccentName | null;
  variant?: 'quote' | 'quoteMedium' | 'quoteLarge';
}

export function MarkedThought({
  thought,
  accent,
  variant = 'quote',
}: Props): ReactNode {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const markStyle = accent && {
    color: accents[accent].text,
    backgroundColor: accents[accent].tint,
  };
  const segments = parseMarkedText(t('quoted', { text: thought }));
  return (
    <AppText variant={variant}>
      {segments.map(({ text, isMarked }, index) =>
        isMarked && markStyle ? (
          <Text key={index} testID="marked-words" style={markStyle}>
            {text}
          </Text>
        ) : (
          text
        )
      )}
    </AppText>
  );
}
