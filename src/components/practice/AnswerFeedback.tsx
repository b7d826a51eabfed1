import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { findDifference, getDistortion } from '../../content/distortions';
import type { PracticeAnswerId } from '../../domain/practiceAttempt';
import type { PracticeQuestion } from '../../domain/practiceRound';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';

interface Props {
  question: PracticeQuestion;
  answerId: PracticeAnswerId;
}

export function AnswerFeedback({
  question: { correctAnswerId, explanation },
  answerId,
}: Props): ReactNode {
  const { t } = useTranslation('practice');
  const { colors, accents } = useTheme();
  const isCorrect = answerId === correctAnswerId;
  const accent = isCorrect ? 'green' : 'blue';
  const difference = findDifference(correctAnswerId, answerId);

  function getTitle(): string {
    if (isCorrect) return t('feedback.correct');
    if (correctAnswerId === 'undistorted') return t('feedback.undistorted');
    const { name } = getDistortion(correctAnswerId);
    return t('feedback.distorted', { name });
  }

  const title = getTitle();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${explanation}`);
  }, [title, explanation]);

  return (
    <View style={[styles.card, { backgroundColor: accents[accent].tint }]}>
      <AppText role="heading" variant="subheading" tone={accent}>
        {title}
      </AppText>
      <AppText>{explanation}</AppText>
      {difference !== null && (
        <View style={[styles.difference, { borderColor: colors.border }]}>
          <AppText variant="overline" tone={accent}>
            {t('feedback.difference')}
          </AppText>
          <AppText>{difference}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.card },
  difference: {
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
