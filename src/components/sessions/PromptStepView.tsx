import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PromptStep } from '../../domain/path';
import type { EarlierAnswer } from '../../domain/sessionAnswers';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { AccentName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { AnswerField } from './AnswerField';

interface Props {
  step: PromptStep;
  initialAnswer: string;
  earlierAnswers: readonly EarlierAnswer[];
  accent: AccentName;
  onChange: (answer: string) => void;
}

export function PromptStepView({
  step,
  initialAnswer,
  earlierAnswers,
  accent,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  return (
    <>
      <View style={styles.question}>
        <AppText variant="overline" tone={accent}>
          {t('prompt.overline')}
        </AppText>
        <AppText
          role="heading"
          variant={isCompact ? 'quoteMedium' : 'quoteLarge'}
        >
          {step.body}
        </AppText>
        <AppText tone="secondary">{step.hint}</AppText>
      </View>
      <AnswerField initialAnswer={initialAnswer} onChange={onChange} />
      {earlierAnswers.map(({ source, sessionOrder, question, answer }) => (
        <View
          key={question}
          style={[styles.earlierAnswer, { backgroundColor: colors.input }]}
        >
          <AppText variant="overline" tone="secondary">
            {t(`prompt.earlier.${source}`, { sessionOrder })}
          </AppText>
          <AppText variant="label" tone="secondary">
            {question}
          </AppText>
          <AppText selectable>{answer}</AppText>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
  earlierAnswer: {
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.field,
  },
});
