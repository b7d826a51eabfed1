import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

/** A thought under its reframe, for the empty list. As artwork, its text does not scale. */
export function ReframeIllustration(): ReactNode {
  const { t } = useTranslation(['thoughts', 'common']);
  return (
    <View testID="fixed-size-text" style={styles.canvas}>
      <Card style={[styles.card, styles.thought]}>
        <AppText variant="overline" tone="orange" allowFontScaling={false}>
          {t('theThought')}
        </AppText>
        <AppText variant="quote" tone="secondary" allowFontScaling={false}>
          {t('common:quoted', { text: t('empty.exampleThought') })}
        </AppText>
      </Card>
      <Card style={[styles.card, styles.fairerView]}>
        <AppText variant="overline" tone="green" allowFontScaling={false}>
          {t('empty.fairerView')}
        </AppText>
        <AppText variant="quote" allowFontScaling={false}>
          {t('common:quoted', { text: t('empty.exampleFairerView') })}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { width: '100%', maxWidth: 320, marginBottom: SPACING.md },
  card: { gap: 2, borderRadius: RADII.field + SPACING.xs },
  thought: { width: 230, transform: [{ rotate: '-4deg' }] },
  fairerView: {
    width: 250,
    alignSelf: 'flex-end',
    marginTop: -SPACING.xs,
    transform: [{ rotate: '2.5deg' }],
  },
});
