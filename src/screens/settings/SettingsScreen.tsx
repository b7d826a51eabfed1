import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SettingsSection } from '../../components/settings/SettingsSection';
import type { StackScreenProps } from '../../navigation/routes';
import { DeleteAllRow } from '../data/DeleteAllRow';
import { ExportRow } from '../data/ExportRow';
import { LockRow } from '../lock/LockRow';
import { ReminderCard } from '../reminders/ReminderCard';
import { AppearanceSection } from './AppearanceSection';

export function SettingsScreen({
  navigation,
}: StackScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <Screen
      header={
        <NavigationHeader>
          <AppText role="heading" variant="title">
            {t('title')}
          </AppText>
        </NavigationHeader>
      }
    >
      <ScreenScrollView>
        <ReminderCard variant="settings" />
        <AppearanceSection />

        <SettingsSection title={t('widget.title')}>
          <RowGroup>
            <ListRow
              title={t('widget.help')}
              subtitle={t('widget.helpSubtitle')}
              leading={<IconTile icon="apps" accent="violet" />}
              onPress={() => navigation.navigate('WidgetHelp')}
            />
            <ListRow
              title={t('widget.opacity')}
              leading={<IconTile icon="contrast" accent="violet" />}
              onPress={() => navigation.navigate('WidgetOpacity')}
            />
          </RowGroup>
        </SettingsSection>

        <SettingsSection title={t('data.title')} footnote={t('data.footnote')}>
          <RowGroup>
            <LockRow />
            <ExportRow />
            <ListRow
              title={t('data.restore')}
              leading={<IconTile icon="download" accent="green" />}
              onPress={() => navigation.navigate('Restore')}
            />
            <DeleteAllRow />
          </RowGroup>
        </SettingsSection>

        <SettingsSection title={t('information.title')}>
          <RowGroup>
            <ListRow
              title={t('information.help')}
              subtitle={t('information.helpSubtitle')}
              leading={<IconTile icon="heart" accent="teal" />}
              onPress={() => navigation.navigate('Help')}
            />
            <ListRow
              title={t('information.disclaimer')}
              leading={<IconTile icon="medkit" accent="gold" />}
              onPress={() => navigation.navigate('DisclaimerText')}
            />
            <ListRow
              title={t('information.about')}
              leading={<IconTile icon="information-circle" accent="blue" />}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </SettingsSection>
      </ScreenScrollView>
    </Screen>
  );
}
