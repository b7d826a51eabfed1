import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

export function PathFinishedCard({
  onRetake,
}: {
  onRetake: () => void;
}): ReactNode {
  const { t } = useTranslation('paths');
  return (
    <Card glowAccent="green" style={styles.card}>
      <View style={layoutStyles.row}>
        <IconTile icon="flag" accent="green" />
        <AppText role="heading" variant="subheading" style={layoutStyles.fill}>
          {t('detail.finishedTitle')}
        </AppText>
      </View>
      <AppText tone="secondary">{t('detail.finishedMessage')}</AppText>
      <Button
        label={t('detail.retake')}
        variant="secondary"
        isSmall
        onPress={onRetake}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
