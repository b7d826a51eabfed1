import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LandscapeCard } from '../../components/art/LandscapeCard';
import { AppText } from '../../components/common/AppText';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DisclaimerPoints } from '../../components/firstRun/DisclaimerPoints';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';

export function DisclaimerTextScreen({
  navigation,
}: StackScreenProps<'DisclaimerText'>): ReactNode {
  const { t } = useTranslation('firstRun');
  const { disclaimerAcceptedAt } = useSettings();
  const { formatCalendarDate, localiseTimestamp } = useDateLabels();
  const acceptedDate =
    disclaimerAcceptedAt && localiseTimestamp(disclaimerAcceptedAt).date;

  return (
    <Screen header={<NavigationHeader title={t('disclaimer.title')} />}>
      <ScreenScrollView>
        <LandscapeCard pathId="direction">
          <DisclaimerPoints onGetHelp={() => navigation.navigate('Help')} />
        </LandscapeCard>
        {acceptedDate !== null && (
          <AppText variant="label" tone="secondary" isCentered>
            {t('disclaimer.acceptedOn', {
              date: formatCalendarDate(acceptedDate, 'dayMonth'),
            })}
          </AppText>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
