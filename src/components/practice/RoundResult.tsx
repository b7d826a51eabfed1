import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoundSummary } from '../../domain/practiceSummary';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { ScoreRing } from './ScoreRing';

export function RoundResult({
  summary: { questionCount, correctCount, grade },
}: {
  summary: RoundSummary;
}): ReactNode {
  const { t } = useTranslation('practice');
  return (
    <View style={styles.container}>
      <ScoreRing correctCount={correctCount} total={questionCount} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {t(`summary.titles.${grade}`)}
      </AppText>
      <AppText tone="secondary" isCentered>
        {grade === 'all'
          ? t('summary.noneMissed')
          : t('summary.missed', { count: questionCount - correctCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginBottom: SPACING.md },
  title: { marginTop: SPACING.lg },
});
