import type { LocalDate, LocalTime } from '../../src/domain/localDate';
import type {
  NotificationPermission,
  Notifier,
} from '../../src/services/types';

interface FakeNotifier extends Notifier {
  permission: NotificationPermission;
  schedule: {
    time: LocalTime;
    messages: readonly string[];
    startDate: LocalDate;
  } | null;
}

/** Keeps the schedule in memory. The first permission request returns `promptAnswer`. */
export function createFakeNotifier(
  promptAnswer: NotificationPermission = 'granted'
): FakeNotifier {
  const notifier: FakeNotifier = {
    permission: 'undetermined',
    schedule: null,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      if (notifier.permission === 'undetermined') {
        notifier.permission = promptAnswer;
      }
      return notifier.permission;
    },
    async scheduleDaily(time, messages, startDate) {
      notifier.schedule = { time, messages, startDate };
    },
    async cancelAll() {
      notifier.schedule = null;
    },
  };
  return notifier;
}
