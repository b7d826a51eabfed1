import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getLocalDateTime } from '../domain/localDate';
import { planReminders, type PlannedReminder } from '../domain/reminderPlan';
import { reminders as reminderText } from '../locales/en/reminders';
import type { Clock, NotificationPermission, Notifier } from './types';

const CHANNEL_ID = 'daily-reminder';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: reminderText.channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function isAndroidChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<NotificationPermission> {
  // On Android, `granted` ignores the app's switch in the system settings.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return 'denied';
  return (await isAndroidChannelBlocked()) ? 'denied' : 'granted';
}

/** The calendar trigger follows the wall clock into another zone, but only iOS has it. */
function createTrigger(
  instant: Date,
  timeZone: string
): Notifications.SchedulableNotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') {
    return { type: DATE, date: instant, channelId: CHANNEL_ID };
  }
  const { date, time } = getLocalDateTime(instant, timeZone);
  return {
    type: CALENDAR,
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  };
}

/**
 * Each reminder replaces the pending one of its date. Cancelling all of them first
 * would leave none if the app were suspended part way through.
 */
async function replaceSchedule(
  reminders: readonly PlannedReminder[],
  timeZone: string
): Promise<void> {
  const plannedDates = new Set(reminders.map(reminder => reminder.date));
  const pendingRequests =
    await Notifications.getAllScheduledNotificationsAsync();
  for (const { identifier } of pendingRequests) {
    if (plannedDates.has(identifier)) continue;
    await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { date, instant, message } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: date,
      content: { body: message, sound: true },
      trigger: createTrigger(instant, timeZone),
    });
  }
}

export function createNotifier(clock: Clock): Notifier {
  return {
    getPermission,
    async requestPermission() {
      // Android 13 shows no prompt until the app has a channel.
      await createAndroidChannel();
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return getPermission();
    },
    async scheduleDaily(time, messages, startDate) {
      await createAndroidChannel();
      const timeZone = clock.getTimeZone();
      const now = clock.getNow();
      const reminders = planReminders({
        time,
        messages,
        startDate,
        timeZone,
        now,
      });
      await replaceSchedule(reminders, timeZone);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
