import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { CrisisLineCard } from '../../components/help/CrisisLineCard';
import { EmergencyCard } from '../../components/help/EmergencyCard';
import { useContact } from './useContact';
import { useHelpRegion } from './useHelpRegion';

interface Props {
  /** Rows to append to the last card. */
  children?: ReactNode;
}

/** The scrolling body of Help. It needs no navigator, so the lock screen can show it. */
export function HelpContent({ children }: Props): ReactNode {
  const { t } = useTranslation(['help', 'common']);
  const region = useHelpRegion();
  const emergencyContact = useContact();
  const crisisLineContact = useContact();

  return (
    <ScreenScrollView>
      <AppText role="heading" variant="title">
        {t('title')}
      </AppText>
      <AppText tone="secondary">{t('common:failure.emergency')}</AppText>
      <EmergencyCard
        emergencyNumber={region?.emergencyNumber}
        failedMethod={emergencyContact.failedMethod}
        onContact={emergencyContact.openContact}
      />
      <CrisisLineCard
        crisisLine={region?.crisisLine}
        failedMethod={crisisLineContact.failedMethod}
        onContact={crisisLineContact.openContact}
      />
      <RowGroup>
        <ListRow
          title={t('tellSomeone.title')}
          subtitle={t('tellSomeone.message')}
          leading={<IconTile icon="people" accent="blue" />}
        />
        {children}
      </RowGroup>
    </ScreenScrollView>
  );
}
