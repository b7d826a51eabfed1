import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
import type { AccentName } from '../../theme/colors';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

interface Props {
  technique: Distortion['technique'];
  accent: AccentName;
}

export function TechniqueCard({ technique, accent }: Props): ReactNode {
  const { t } = useTranslation('distortions');
  const backgroundColor = useTheme().accents[accent].tint;
  return (
    <Card glowAccent={accent} style={styles.card}>
      <View style={styles.header}>
        <AppText variant="overline" tone={accent}>
          {t('tryThis')}
        </AppText>
        <AppText role="heading" variant="heading">
          {technique.title}
        </AppText>
      </View>
      {technique.steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.badge, { backgroundColor }]}>
            <AppText variant="labelSemibold" tone={accent}>
              {index + 1}
            </AppText>
          </View>
          <AppText style={[layoutStyles.fill, styles.stepText]}>{step}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { gap: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  badge: {
    minWidth: SPACING.xxl,
    minHeight: SPACING.xxl,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepText: { paddingTop: SPACING.xs },
});
