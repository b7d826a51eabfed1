import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';

interface Props {
  message: string;
  onRetry: () => void;
}

/** A failed operation with its retry. It is announced when it appears. */
export function InlineError({ message, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Card style={[styles.card, !isCompact && layoutStyles.row]}>
      <View style={[layoutStyles.row, !isCompact && layoutStyles.fill]}>
        <Icon name="alert-circle" size={22} tone="red" />
        <AppText role="alert" variant="label" style={layoutStyles.fill}>
          {message}
        </AppText>
      </View>
      <Button
        label={t('tryAgain')}
        variant="secondary"
        isSmall
        onPress={onRetry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md, borderRadius: RADII.field },
});
