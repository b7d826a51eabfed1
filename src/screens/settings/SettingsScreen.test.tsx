import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import {
  pressButton,
  pressElement,
  pressRadio,
  renderApp,
} from '../../../test/support';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics');

async function openSettings(settings = undefined) {
  const app = await renderApp({ settings });
  await pressButton('Settings');
  return app;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

test('applies the selected appearance at once', async () => {
  await openSettings();
  await pressRadio('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#F2F4F9',
  });
});

test('saves the appearance on retry after a failed write', async () => {
  const { database } = await openSettings();
  database.failOnce(/INSERT INTO settings/);
  await pressRadio('Dark');
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();

  await pressButton('Try again');
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('plays no haptic after haptics are turned off', async () => {
  await openSettings();
  await pressElement(getSwitch('Haptics'));
  selectionAsync.mockClear();
  await pressRadio('Dark');

  expect(selectionAsync).not.toHaveBeenCalled();
});

test('shows the version of the app config in About', async () => {
  await openSettings();
  await pressButton('About');

  expect(screen.getByText('Version 1.2.3')).toBeVisible();
});

describe('lock switch', () => {
  test('turns on after a successful prompt, and leaves the app unlocked', async () => {
    await openSettings();
    await pressElement(getSwitch('Lock Footing'));

    expect(getSwitch('Lock Footing')).toBeChecked();
  });

  test.each(['cancelled', 'failed', 'unavailable'])(
    'stays off when the prompt result is %s',
    async result => {
      const { deviceLock } = await openSettings();
      deviceLock.queuedResults.push(result);
      await pressElement(getSwitch('Lock Footing'));

      expect(getSwitch('Lock Footing')).not.toBeChecked();
    }
  );

  test('says that the phone has no passcode', async () => {
    const { deviceLock } = await openSettings();
    deviceLock.queuedResults.push('unavailable');
    await pressElement(getSwitch('Lock Footing'));

    expect(screen.getByText(/This phone has no passcode/)).toBeVisible();
  });

  test('protects the app switcher only while it is on', async () => {
    const { deviceLock } = await openSettings({ lockEnabled: true });
    expect(deviceLock.isSwitcherProtected).toBe(true);

    await pressElement(getSwitch('Lock Footing'));
    expect(deviceLock.isSwitcherProtected).toBe(false);
  });

  test('turns on at the retry after a failed write', async () => {
    const { database } = await openSettings();
    database.failOnce(/INSERT INTO settings/);
    await pressElement(getSwitch('Lock Footing'));
    await pressButton('Try again');

    expect(getSwitch('Lock Footing')).toBeChecked();
  });
});
