import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { IconTile } from '../../components/common/IconTile';
import { RowGroup } from '../../components/common/RowGroup';
import { SwitchRow } from '../../components/common/SwitchRow';
import { ReminderTimeField } from '../../components/reminders/ReminderTimeField';
import { SettingError } from '../../components/settings/SettingError';
import { SettingNotice } from '../../components/settings/SettingNotice';
import { useReminder } from './useReminder';

interface Props {
  variant: 'onboarding' | 'settings';
}

/** The reminder's switch and time. Each change is saved at once. */
export function ReminderCard({ variant }: Props): ReactNode {
  const { t } = useTranslation('reminders');
  const { status, time, update } = useReminder();
  return (
    <RowGroup>
      <View>
        <SwitchRow
          title={t(`title.${variant}`)}
          subtitle={t('subtitle')}
          leading={<IconTile icon="notifications" accent="gold" />}
          isOn={status === 'on'}
          onChange={reminderEnabled => update.runTask({ reminderEnabled })}
        />
        {status === 'on' && (
          <ReminderTimeField
            time={time}
            onChange={reminderTime => update.runTask({ reminderTime })}
          />
        )}
        {status === 'denied' && (
          <SettingNotice
            message={t('denied')}
            link={{
              label: t('openSettings'),
              onPress: () => Linking.openSettings(),
            }}
          />
        )}
        {update.hasFailed && <SettingError onRetry={update.retryTask} />}
      </View>
    </RowGroup>
  );
}
