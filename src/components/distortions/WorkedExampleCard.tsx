import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkedExample } from '../../domain/distortion';
import type { AccentName } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { MarkedThought } from './MarkedThought';

interface Props {
  example: WorkedExample;
  accent: AccentName;
}

export function WorkedExampleCard({ example, accent }: Props): ReactNode {
  const { t } = useTranslation('distortions');
  const { accents } = useTheme();
  return (
    <Card>
      <AppText variant="overline" tone="secondary">
        {example.area}
      </AppText>
      <AppText tone="secondary">{example.situation}</AppText>
      <MarkedThought thought={example.thought} accent={accent} />
      <View style={[styles.balanced, { backgroundColor: accents.green.tint }]}>
        <AppText variant="overline" tone="green">
          {t('examples.balanced')}
        </AppText>
        <AppText>{example.balancedThought}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  balanced: {
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.field,
  },
});
