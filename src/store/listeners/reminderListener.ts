import { isAnyOf } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import reminderMessages from '../../content/reminderMessages.json';
import {
  shiftLocalDate,
  type LocalDate,
  type LocalTime,
} from '../../domain/localDate';
import type { Notifier } from '../../services/types';
import { api } from '../api';
import { appActivated } from '../lifecycleActions';
import { remindersApi } from '../remindersApi';
import { settingsApi } from '../settingsApi';
import type { RootState, StartListening } from '../store';
import { streakApi } from '../streakApi';

/** `unknown` lasts until the settings and today's streak have loaded. */
type Schedule =
  | 'unknown'
  | 'disabled'
  | { time: LocalTime; startDate: LocalDate; timeZone: string };

const selectSettingsQuery = settingsApi.endpoints.getSettings.select();

const mayChangePermission = isAnyOf(
  appActivated,
  remindersApi.endpoints.requestNotificationPermission.matchFulfilled
);

/** Reads cached queries only, so that it adds no SQL to a save. */
function selectSchedule(state: RootState): Schedule {
  const settings = selectSettingsQuery(state).data;
  if (!settings) return 'unknown';
  if (!settings.reminderEnabled) return 'disabled';
  const { today, timeZone } = state.localTime;
  const streak = streakApi.endpoints.getStreak.select(today)(state).data;
  if (!streak) return 'unknown';
  const startDate = streak.isTodayActive ? shiftLocalDate(today, 1) : today;
  return { time: settings.reminderTime, startDate, timeZone };
}

/** Returns the date whose streak `selectSchedule` reads, if it reads one. */
function selectStreakDate(state: RootState): LocalDate | null {
  const settings = selectSettingsQuery(state).data;
  return settings?.reminderEnabled ? state.localTime.today : null;
}

async function applySchedule(
  notifier: Notifier,
  schedule: Schedule
): Promise<void> {
  if (schedule === 'unknown') return;
  if (
    schedule === 'disabled' ||
    (await notifier.getPermission()) === 'denied'
  ) {
    await notifier.cancelAll();
    return;
  }
  await notifier.scheduleDaily(
    schedule.time,
    reminderMessages,
    schedule.startDate
  );
}

/** Keeps today's streak cached and current when no mounted screen subscribes to it. */
function subscribeToStreak(startListening: StartListening): void {
  let subscription: { unsubscribe(): void } | null = null;
  startListening({
    // Subscribing again on activation retries a failed read.
    predicate: (action, state, previousState) =>
      appActivated.match(action) ||
      selectStreakDate(state) !== selectStreakDate(previousState),
    effect(_action, { dispatch, getState }) {
      const date = selectStreakDate(getState());
      subscription?.unsubscribe();
      subscription = date
        ? dispatch(streakApi.endpoints.getStreak.initiate(date))
        : null;
    },
  });
}

/** Keeps the scheduled notifications equal to the settings and today's activity. */
export function startReminderListener(startListening: StartListening): void {
  let queueTail = Promise.resolve();
  startListening({
    predicate: (action, state, previousState) =>
      mayChangePermission(action) ||
      !shallowEqual(selectSchedule(state), selectSchedule(previousState)),
    async effect(_action, { cancelActiveListeners, extra, getState, signal }) {
      // Runs never overlap, and a newer run replaces those that still wait.
      cancelActiveListeners();
      queueTail = queueTail
        .then(async () => {
          if (signal.aborted) return;
          await applySchedule(extra.notifier, selectSchedule(getState()));
        })
        // The next activation tries again.
        .catch(() => undefined);
      await queueTail;
    },
  });

  subscribeToStreak(startListening);

  startListening({
    actionCreator: appActivated,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['NotificationPermission']));
    },
  });
}
