import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { findDifference, getDistortion } from '../../content/distortions';
import type { PracticeAnswerId } from '../../domain/practiceAttempt';
import type { PracticeQuestion } from '../../domain/practiceRound';
import { useIsCompact } from '../../hooks/useIsCompact';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { DistortionName } from '../distortions/DistortionName';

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
  const isCompact = useIsCompact();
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
      <DistortionName
        role="heading"
        name={title}
        variant={isCompact ? 'bodySemibold' : 'subheading'}
        tone={accent}
      />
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
