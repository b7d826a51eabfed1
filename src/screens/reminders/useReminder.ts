import type { LocalTime } from '../../domain/localDate';
import type { Settings } from '../../domain/settings';
import { useAction, type Action } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import {
  useGetNotificationPermissionQuery,
  useRequestNotificationPermissionMutation,
} from '../../store/remindersApi';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

type ReminderChanges = Partial<
  Pick<Settings, 'reminderEnabled' | 'reminderTime'>
>;

interface Reminder {
  /** `denied` means enabled in Footing but not permitted by the system. */
  status: 'off' | 'on' | 'denied';
  time: LocalTime;
  update: Action<[ReminderChanges]>;
}

export function useReminder(): Reminder {
  const { reminderEnabled, reminderTime } = useSettings();
  // Skipped while disabled, or the value from before the prompt would show briefly.
  const permissionQuery = useGetNotificationPermissionQuery(undefined, {
    skip: !reminderEnabled,
  });
  const [requestPermission] = useRequestNotificationPermissionMutation();
  const [updateSettings] = useUpdateSettingsMutation();

  // The choice is stored after a denial too, so a later grant starts the reminder.
  const update = useAction(async (changes: ReminderChanges) => {
    if (changes.reminderEnabled) await requestPermission().unwrap();
    await updateSettings(changes).unwrap();
  });

  const enabledStatus =
    permissionQuery.currentData === 'denied' ? 'denied' : 'on';
  return {
    status: reminderEnabled ? enabledStatus : 'off',
    time: reminderTime,
    update,
  };
}
