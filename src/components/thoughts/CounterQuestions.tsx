import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistortion } from '../../content/distortions';
import type { DistortionId } from '../../domain/distortion';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';

interface Props {
  distortionIds: readonly DistortionId[];
}

export function CounterQuestions({ distortionIds }: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  const { accents } = useTheme();
  if (distortionIds.length === 0) return null;
  return (
    <View style={[styles.box, { backgroundColor: accents.blue.tint }]}>
      <AppText variant="labelSemibold" tone="blue">
        {t('editor.counterQuestions')}
      </AppText>
      {distortionIds.map(id => (
        <View key={id} style={styles.question}>
          <DistortionGlyph distortionId={id} size={26} />
          <AppText variant="quoteSmall" style={layoutStyles.fill}>
            {getDistortion(id).question}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field },
  question: { flexDirection: 'row', gap: SPACING.sm },
});
