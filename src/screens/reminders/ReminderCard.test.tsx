import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeNotifier } from '../../../dev/fakes/notifier';
import {
  changeAppState,
  enterText,
  pressButton,
  pressElement,
  renderApp,
} from '../../../test/support';

const DENIED_MESSAGE = 'Notifications are off in system settings';

function getSwitch() {
  return screen.getByRole('switch', { name: 'Daily reminder' });
}

async function openSettings({
  permission = 'granted',
  reminderEnabled = false,
} = {}) {
  const app = await renderApp({
    settings: { reminderEnabled },
    services: { notifier: createFakeNotifier(permission) },
  });
  await pressButton('Settings');
  return app;
}

async function changeSystemPermission({ notifier }, permission) {
  await changeAppState('background');
  notifier.permission = permission;
  await changeAppState('active');
}

test('requests permission only when the switch is turned on', async () => {
  const { notifier } = await openSettings();
  expect(notifier.requestCount).toBe(0);

  await pressElement(getSwitch());
  expect(notifier.requestCount).toBe(1);
});

test('schedules 20:00 when the switch is turned on', async () => {
  const { notifier } = await openSettings();
  await pressElement(getSwitch());

  expect(notifier.schedule.time).toBe('20:00');
});

test('cancels the schedule when the switch is turned off', async () => {
  const { notifier } = await openSettings({ reminderEnabled: true });
  await pressElement(getSwitch());

  expect(notifier.schedule).toBeNull();
});

test('schedules the time selected in the picker', async () => {
  const { notifier } = await openSettings({ reminderEnabled: true });
  await pressButton('Around 20:00');
  await enterText('Reminder time', '07:30');

  expect(notifier.schedule.time).toBe('07:30');
});

test('closes the picker when the app enters the background', async () => {
  await openSettings({ reminderEnabled: true });
  await pressButton('Around 20:00');
  await changeAppState('background');

  expect(screen.queryByLabelText('Reminder time')).toBeNull();
});

test('saves the selected time on retry after a failed write', async () => {
  const { database } = await openSettings({ reminderEnabled: true });
  await pressButton('Around 20:00');
  database.failOnce(/INSERT INTO settings/);
  await enterText('Reminder time', '07:30');
  await pressButton('Try again');

  expect(screen.getByText('Around 07:30')).toBeVisible();
});

describe('without permission', () => {
  test('leaves the switch off', async () => {
    await openSettings({ permission: 'denied' });
    await pressElement(getSwitch());

    expect(getSwitch()).not.toBeChecked();
  });

  test('links to the system settings', async () => {
    await openSettings({ permission: 'denied', reminderEnabled: true });
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('replaces the message with the reminder once permission is granted', async () => {
    const app = await openSettings({ permission: 'denied' });
    await pressElement(getSwitch());
    await changeSystemPermission(app, 'granted');

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(app.notifier.schedule.time).toBe('20:00');
  });

  test('shows the message when permission is revoked later', async () => {
    const app = await openSettings({ reminderEnabled: true });
    await changeSystemPermission(app, 'denied');

    expect(screen.getByText(DENIED_MESSAGE)).toBeVisible();
  });
});
