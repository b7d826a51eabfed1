import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { IconTile } from '../../components/common/IconTile';
import { SwitchRow } from '../../components/common/SwitchRow';
import { SettingError } from '../../components/settings/SettingError';
import { SettingNotice } from '../../components/settings/SettingNotice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { AuthenticationResult } from '../../services/types';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

const SUBTITLE_KEY = Platform.OS === 'android' ? 'androidSubtitle' : 'subtitle';

/** The lock's switch. It turns on only after a prompt proves that the user can unlock. */
export function LockRow(): ReactNode {
  const { t } = useTranslation('lock', { keyPrefix: 'setting' });
  const { deviceLock } = useServices();
  const { lockEnabled } = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  const [promptResult, setPromptResult] = useState<AuthenticationResult>();

  const update = useAction(async (isEnabled: boolean) => {
    if (isEnabled) {
      const result = await deviceLock.authenticateUser(t('prompt'));
      setPromptResult(result);
      if (result !== 'succeeded') return;
    }
    await updateSettings({ lockEnabled: isEnabled }).unwrap();
  });

  return (
    <>
      <SwitchRow
        title={t('title')}
        subtitle={t(SUBTITLE_KEY)}
        leading={<IconTile icon="lock-closed" accent="blue" />}
        isOn={lockEnabled}
        onChange={update.runTask}
      />
      {(promptResult === 'unavailable' || promptResult === 'failed') && (
        <SettingNotice message={t(promptResult)} />
      )}
      {update.hasFailed && <SettingError onRetry={update.retryTask} />}
    </>
  );
}
