import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SettingsSection } from '../../components/settings/SettingsSection';
import { WidgetHelpTopic } from '../../components/widget/WidgetHelpTopic';
import { WidgetPreview } from '../../components/widget/WidgetPreview';
import { getQuoteOfTheDay } from '../../content/quoteCatalogue';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetWidgetStateQuery } from '../../store/widgetApi';

export function WidgetHelpScreen({
  navigation,
}: StackScreenProps<'WidgetHelp'>): ReactNode {
  const { t } = useTranslation('widget');
  const today = useToday();
  const stateQuery = useGetWidgetStateQuery();
  return (
    <Screen
      header={<NavigationHeader title={t('help.title')} />}
      footer={
        stateQuery.isSuccess && (
          <Button
            label={t('help.changeBackground')}
            onPress={() => navigation.navigate('WidgetOpacity')}
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryBoundary query={stateQuery}>
          {({ opacity, quoteOffset }) => (
            <>
              <WidgetPreview
                quote={getQuoteOfTheDay(today, quoteOffset)}
                opacity={opacity}
              />
              <AppText tone="secondary">{t('help.introduction')}</AppText>
              <SettingsSection title={t('help.stepsTitle')}>
                <Card>
                  <WidgetHelpTopic
                    topic="hold"
                    icon="hand-left"
                    accent="blue"
                  />
                  <WidgetHelpTopic topic="find" icon="search" accent="blue" />
                  <WidgetHelpTopic topic="add" icon="move" accent="blue" />
                </Card>
              </SettingsSection>
              <SettingsSection title={t('help.notesTitle')}>
                <Card>
                  <WidgetHelpTopic topic="refresh" icon="moon" accent="gold" />
                  <WidgetHelpTopic
                    topic="background"
                    icon="contrast"
                    accent="violet"
                  />
                  <WidgetHelpTopic
                    topic="troubleshooting"
                    icon="help-circle"
                    accent="teal"
                  />
                </Card>
              </SettingsSection>
            </>
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
