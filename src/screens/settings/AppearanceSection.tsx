import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { AppearancePicker } from '../../components/settings/AppearancePicker';
import { SettingError } from '../../components/settings/SettingError';
import { SettingsSection } from '../../components/settings/SettingsSection';
import type { Settings } from '../../domain/settings';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const update = useAction((changes: Partial<Settings>) =>
    updateSettings(changes).unwrap()
  );

  return (
    <SettingsSection title={t('appearance.title')}>
      <RowGroup>
        <View>
          <AppearancePicker
            value={settings.appearance}
            onChange={appearance => update.runTask({ appearance })}
          />
          <SwitchRow
            title={t('haptics.title')}
            subtitle={t('haptics.subtitle')}
            leading={<IconTile icon="pulse" accent="orange" />}
            isOn={settings.hapticsEnabled}
            onChange={hapticsEnabled => update.runTask({ hapticsEnabled })}
          />
          {update.hasFailed && <SettingError onRetry={update.retryTask} />}
        </View>
      </RowGroup>
    </SettingsSection>
  );
}
