import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  changeAppState,
  pressAndroidBack,
  pressButton,
  settleApp,
} from '../../test/support';
import {
  createLauncher,
  dragOpacitySlider,
  renderAppWithLauncher,
} from '../../test/support/androidWidget';
import { createTestServices } from '../../test/support/testServices';

/** Opens the configuration screen in a process where `App` never mounted. */
async function openConfiguration(services = createTestServices()) {
  const launcher = createLauncher(services);
  await launcher.openConfiguration();
  return launcher;
}

/** Presses Done with the widget write pending, and returns the function that resolves it. */
async function startPendingSave({ widgetStore }) {
  let resolveWrite;
  widgetStore.writeState = () =>
    new Promise(resolve => (resolveWrite = resolve));
  await pressButton('Done');
  return resolveWrite;
}

test('reports ok once when Done is pressed twice', async () => {
  const launcher = await openConfiguration();
  await pressButton('Done');
  await pressButton('Done');

  expect(launcher.configurationResults).toEqual(['ok']);
});

test('reports cancel and writes nothing on Close', async () => {
  const services = createTestServices();
  const launcher = await openConfiguration(services);
  await dragOpacitySlider(20);
  await pressButton('Close');

  expect(launcher.configurationResults).toEqual(['cancel']);
  expect(services.widgetStore.state).toBeNull();
});

test('reports only cancel when Close is pressed during the save', async () => {
  const services = createTestServices();
  const launcher = await openConfiguration(services);
  const resolveWrite = await startPendingSave(services);
  await pressButton('Close');
  resolveWrite();
  await settleApp();

  expect(launcher.configurationResults).toEqual(['cancel']);
});

test('reports nothing when the save ends after the root unmounts', async () => {
  const services = createTestServices();
  const launcher = await openConfiguration(services);
  const resolveWrite = await startPendingSave(services);
  screen.unmount();
  resolveWrite();
  await jest.runOnlyPendingTimersAsync();

  expect(launcher.configurationResults).toEqual([]);
});

test('opens when the settings cannot be read', async () => {
  const services = createTestServices();
  services.database.failOnce(/FROM settings$/);
  await openConfiguration(services);

  expect(screen.getByText('100%')).toBeVisible();
});

describe('while the app is running', () => {
  test('shows the new opacity when the app returns to the foreground', async () => {
    const { launcher } = await renderAppWithLauncher();
    await pressButton('Settings');
    await pressButton('Widget opacity');
    const appScreen = screen;
    await launcher.openConfiguration();
    await dragOpacitySlider(20);
    await pressButton('Done');
    await changeAppState('active');

    expect(appScreen.getByText('20%')).toBeVisible();
  });

  if (Platform.OS === 'android') {
    test('Back cancels instead of popping a screen of the app', async () => {
      const { launcher } = await renderAppWithLauncher();
      await pressButton('Settings');
      const appScreen = screen;
      await launcher.openConfiguration();
      await pressAndroidBack();

      expect(launcher.configurationResults).toEqual(['cancel']);
      expect(
        appScreen.getByRole('heading', { name: 'Settings' })
      ).toBeVisible();
    });
  }
});

describe('while the app is in the background with the lock on', () => {
  async function leaveApp(durationMs) {
    const app = await renderAppWithLauncher({
      settings: { lockEnabled: true },
    });
    await changeAppState('background');
    jest.setSystemTime(Date.now() + durationMs);
    const authenticateUser = jest
      .spyOn(app.deviceLock, 'authenticateUser')
      .mockReturnValue(new Promise(() => undefined));
    return { ...app, appScreen: screen, authenticateUser };
  }

  test('locks the app instead of restarting its timeout', async () => {
    const { launcher, appScreen } = await leaveApp(50_000);
    await changeAppState('active');
    await launcher.openConfiguration();

    expect(appScreen.getByText('Footing is locked')).toBeVisible();
  });

  test('starts no prompt when it mounts before the active event', async () => {
    const { launcher, authenticateUser } = await leaveApp(60_000);
    await launcher.openConfiguration();
    await changeAppState('active');

    expect(authenticateUser).not.toHaveBeenCalled();
  });

  test('cancels the prompt when it mounts after the active event', async () => {
    const { launcher, authenticateUser } = await leaveApp(60_000);
    await changeAppState('active');
    await launcher.openConfiguration();

    const [, signal] = authenticateUser.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });
});
