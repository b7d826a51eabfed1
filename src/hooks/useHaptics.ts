import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import { use } from 'react';

import { SettingsContext } from './useSettings';

type HapticKind = 'selection' | 'success';

/** Returns `playHaptic`, which does nothing while haptics are off in Settings. */
export function useHaptics(): (kind: HapticKind) => void {
  const isEnabled = use(SettingsContext)?.hapticsEnabled ?? false;
  return kind => {
    if (!isEnabled) return;
    void (kind === 'selection'
      ? selectionAsync()
      : notificationAsync(NotificationFeedbackType.Success));
  };
}
