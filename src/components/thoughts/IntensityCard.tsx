import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Emotion } from '../../domain/thoughtRecord';
import { getIntensityChange } from '../../domain/thoughtRecordEmotions';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IntensityBar } from './IntensityBar';

/** Each emotion before and after, with a note for every outcome but a plain decrease. */
export function IntensityCard({
  emotions,
}: {
  emotions: readonly Emotion[];
}): ReactNode {
  const { t } = useTranslation('thoughts');
  if (emotions.length === 0) return null;

  const change = getIntensityChange(emotions);
  const hasDecrease = change === 'decreased' || change === 'mixed';
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheading">
        {t(hasDecrease ? 'detail.shiftedTitle' : 'detail.feltTitle')}
      </AppText>
      {emotions.map(emotion => (
        <IntensityBar key={emotion.name} emotion={emotion} />
      ))}
      {change !== 'decreased' && (
        <AppText variant="label" tone="secondary">
          {t(`detail.changeNotes.${change}`)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
