import type { LocalDate, LocalTime } from '../../src/domain/localDate';
import type {
  NotificationPermission,
  Notifier,
} from '../../src/services/types';

interface FakeNotifier extends Notifier {
  /** Assign it to imitate a change in the system settings. */
  permission: NotificationPermission;
  requestCount: number;
  schedule: {
    time: LocalTime;
    messages: readonly string[];
    startDate: LocalDate;
  } | null;
}

/** Keeps the schedule in memory. */
export function createFakeNotifier(
  permission: NotificationPermission = 'granted'
): FakeNotifier {
  const notifier: FakeNotifier = {
    permission,
    requestCount: 0,
    schedule: null,
    getPermission: async () => notifier.permission,
    async requestPermission() {
      notifier.requestCount += 1;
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
