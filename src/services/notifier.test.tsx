import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { CALENDAR: 'calendar', DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => []),
  getNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifier = createNotifier({
  getNow: () => new Date('2027-01-08T17:00:00Z'),
  getTimeZone: () => 'America/New_York',
});

function getFirstRequest() {
  return Notifications.scheduleNotificationAsync.mock.calls[0][0];
}

beforeEach(() => jest.clearAllMocks());

describe('scheduleDaily', () => {
  test('identifies a reminder by its date and uses the platform’s trigger', async () => {
    await notifier.scheduleDaily('20:05', ['Take five.'], '2027-01-08');

    expect(getFirstRequest()).toEqual({
      identifier: '2027-01-08',
      content: { body: 'Take five.', sound: true },
      trigger: Platform.select({
        ios: {
          type: 'calendar',
          year: 2027,
          month: 1,
          day: 8,
          hour: 20,
          minute: 5,
        },
        android: {
          type: 'date',
          date: new Date('2027-01-08T20:05-05:00'),
          channelId: 'daily-reminder',
        },
      }),
    });
  });

  test('schedules a skipped 02:30 once, at 03:30', async () => {
    await notifier.scheduleDaily('02:30', ['Take five.'], '2027-03-13');

    const triggers = Notifications.scheduleNotificationAsync.mock.calls
      .slice(0, 3)
      .map(([request]) => request.trigger);
    expect(triggers).toMatchObject(
      Platform.select({
        ios: [
          { day: 13, hour: 2, minute: 30 },
          { day: 14, hour: 3, minute: 30 },
          { day: 15, hour: 2, minute: 30 },
        ],
        android: [
          { date: new Date('2027-03-13T02:30-05:00') },
          { date: new Date('2027-03-14T03:30-04:00') },
          { date: new Date('2027-03-15T02:30-04:00') },
        ],
      })
    );
  });

  test('cancels only the pending reminders that are outside the plan', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
      { identifier: '2027-01-08' },
      { identifier: '2027-01-09' },
    ]);
    await notifier.scheduleDaily('20:00', ['Take five.'], '2027-01-09');

    expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([
      ['2027-01-08'],
    ]);
  });
});

test('cancelAll removes pending and delivered reminders', async () => {
  await notifier.cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true }, 'granted'],
    [{ status: 'undetermined', granted: false }, 'denied'],
    [{ status: 'denied', granted: true }, 'denied'],
  ])('maps the response %j to %s', async (response, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

    expect(await notifier.getPermission()).toBe(expected);
  });

  test('requests alerts and sound, and no badge', async () => {
    await notifier.requestPermission();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('resolves to denied when the user refuses the request', async () => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({
      status: 'denied',
    });

    expect(await notifier.requestPermission()).toBe('denied');
  });

  if (Platform.OS === 'android') {
    test('creates the channel before the request', async () => {
      await notifier.requestPermission();

      const [channelOrder] =
        Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
      const [requestOrder] =
        Notifications.requestPermissionsAsync.mock.invocationCallOrder;
      expect(channelOrder).toBeLessThan(requestOrder);
    });

    test('is denied when the user has blocked the channel', async () => {
      Notifications.getNotificationChannelAsync.mockResolvedValueOnce({
        importance: Notifications.AndroidImportance.NONE,
      });

      expect(await notifier.getPermission()).toBe('denied');
    });
  }
});
