import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { IconIllustration } from '../../components/common/IconIllustration';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';

/** Shown when a screen lower in the stack refers to a deleted record. */
export function MissingRecordScreen(): ReactNode {
  const { t } = useTranslation('thoughts');
  const navigation = useNavigation();
  return (
    <Screen header={<NavigationHeader />}>
      <ScreenScrollView>
        <EmptyState
          illustration={<IconIllustration icon="trash-outline" accent="blue" />}
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
          actionLabel={t('detail.missingAction')}
          onAction={navigation.goBack}
        />
      </ScreenScrollView>
    </Screen>
  );
}
