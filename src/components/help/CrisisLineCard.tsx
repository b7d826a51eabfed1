import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ContactMethod, CrisisLine } from '../../domain/helpRegion';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { ContactFallback } from './ContactFallback';

interface Props {
  /** `undefined` in an unlisted region. */
  crisisLine: CrisisLine | undefined;
  failedMethod: ContactMethod | null;
  onContact: (method: ContactMethod, phoneNumber: string) => void;
}

const BUTTON_PROPS = {
  call: { icon: 'call', variant: 'primary' },
  text: { icon: 'chatbubble', variant: 'secondary' },
} as const;

export function CrisisLineCard({
  crisisLine,
  failedMethod,
  onContact,
}: Props): ReactNode {
  const { t } = useTranslation('help');

  function renderActions({
    phoneNumber,
    contactMethods,
  }: CrisisLine): ReactNode {
    return (
      <>
        <ButtonRow>
          {contactMethods.map(method => (
            <Button
              key={method}
              label={t(`contact.${method}`, { phoneNumber })}
              onPress={() => onContact(method, phoneNumber)}
              {...BUTTON_PROPS[method]}
            />
          ))}
        </ButtonRow>
        {failedMethod && (
          <ContactFallback method={failedMethod} phoneNumber={phoneNumber} />
        )}
      </>
    );
  }

  return (
    <Card>
      <AppText variant="overline" tone="teal">
        {t('crisisLine.overline')}
      </AppText>
      <AppText role="heading" variant="heading">
        {crisisLine?.name ?? t('crisisLine.unlistedName')}
      </AppText>
      <AppText tone="secondary" style={styles.message}>
        {t('crisisLine.message')}
      </AppText>
      {crisisLine ? (
        renderActions(crisisLine)
      ) : (
        <AppText selectable>{t('crisisLine.unlistedRegion')}</AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACING.xs },
});
