import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  FALLBACK_EMERGENCY_NUMBER,
  type ContactMethod,
} from '../../domain/helpRegion';
import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ContactFallback } from './ContactFallback';

interface Props {
  /** `undefined` in an unlisted region. */
  emergencyNumber: string | undefined;
  failedMethod: ContactMethod | null;
  onContact: (method: ContactMethod, phoneNumber: string) => void;
}

export function EmergencyCard({
  emergencyNumber,
  failedMethod,
  onContact,
}: Props): ReactNode {
  const { t } = useTranslation('help');
  const isCompact = useIsCompact();
  const phoneNumber = emergencyNumber ?? FALLBACK_EMERGENCY_NUMBER;
  const callButton = (
    <Button
      label={t('contact.call', { phoneNumber })}
      variant="danger"
      isSmall={!isCompact}
      onPress={() => onContact('call', phoneNumber)}
      style={styles.button}
    />
  );

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <IconTile icon="medkit" accent="red" />
        <AppText variant="bodySemibold" style={layoutStyles.fill}>
          {t('emergency.title')}
        </AppText>
        {!isCompact && callButton}
      </View>
      {emergencyNumber === undefined && (
        <AppText tone="secondary">{t('emergency.unlistedRegion')}</AppText>
      )}
      {isCompact && callButton}
      {failedMethod && (
        <ContactFallback method={failedMethod} phoneNumber={phoneNumber} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  button: { paddingHorizontal: SPACING.lg },
});
