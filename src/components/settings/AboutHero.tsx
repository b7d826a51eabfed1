import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { Landscape } from '../art/Landscape';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export function AboutHero({
  version,
}: {
  version: string | undefined;
}): ReactNode {
  const { t } = useTranslation('about');
  return (
    <Card isFullBleed>
      <Landscape pathId="direction" style={styles.landscape} />
      <View style={styles.text}>
        <View style={layoutStyles.spacedRow}>
          <AppText variant="title">{t('appName')}</AppText>
          {version !== undefined && (
            <AppText variant="label" tone="secondary">
              {t('version', { version })}
            </AppText>
          )}
        </View>
        <AppText tone="secondary">{t('paidOnce')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  landscape: { aspectRatio: 2 },
  text: { gap: SPACING.xs, padding: SPACING.lg },
});
