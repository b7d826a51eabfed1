import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Linking, Platform } from 'react-native';

import { createFakeDeviceLock } from '../../../dev/fakes/deviceLock';
import {
  changeAppState,
  enterText,
  pressAndroidBack,
  pressButton,
  pressTab,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';

const LOCK_TITLE = 'Footing is locked';

/** The prompts return `promptResults` in order, and then succeed. */
function launchWithLock(...promptResults) {
  return renderApp({
    settings: { lockEnabled: true },
    services: { deviceLock: createFakeDeviceLock(promptResults) },
  });
}

async function leaveApp(durationMs) {
  await changeAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  await changeAppState('active');
}

/** Queries skip elements that are hidden from screen readers. */
function queryHomeTab() {
  return screen.queryByRole('tab', { name: 'Home' });
}

describe('at launch', () => {
  test('hides the content while the prompt is open', async () => {
    const deviceLock = createFakeDeviceLock();
    deviceLock.authenticateUser = () => new Promise(() => undefined);
    await renderApp({
      settings: { lockEnabled: true },
      services: { deviceLock },
    });

    expect(queryHomeTab()).toBeNull();
  });

  test('unlocks from the button after a cancelled prompt', async () => {
    await launchWithLock('cancelled');
    await pressButton('Unlock');

    expect(queryHomeTab()).toBeVisible();
  });

  test('prompts once for a double tap on the button', async () => {
    const { deviceLock } = await launchWithLock('cancelled');
    deviceLock.promptCount = 0;
    fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    await pressButton('Unlock');

    expect(deviceLock.promptCount).toBe(1);
  });

  test('unlocks if the passcode has been removed', async () => {
    await launchWithLock('unavailable');

    expect(queryHomeTab()).toBeVisible();
  });

  test('says why it unlocked without a passcode', async () => {
    await launchWithLock('unavailable');

    expect(screen.getByText(/this phone has no passcode/)).toBeOnTheScreen();
  });

  test('explains how to regain access after a failed prompt', async () => {
    await launchWithLock('failed');

    expect(screen.getByText(/turn off your phone’s passcode/)).toBeVisible();
  });

  test('shows the screen of a widget link only after unlocking', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('footing://quote');
    await launchWithLock('cancelled');
    expect(screen.queryByText('Save to favourites')).toBeNull();

    await pressButton('Unlock');
    expect(screen.getByText('Save to favourites')).toBeVisible();
  });
});

describe('in the background', () => {
  test('hides the content before the app returns', async () => {
    await launchWithLock();
    await changeAppState('background');

    expect(queryHomeTab()).toBeNull();
  });

  test('stays unlocked for 59 s', async () => {
    await launchWithLock('succeeded', 'cancelled');
    await leaveApp(59_000);

    expect(queryHomeTab()).toBeVisible();
  });

  test.each([60_000, -3_600_000])(
    'locks when the clock moves by %d ms',
    async durationMs => {
      await launchWithLock('succeeded', 'cancelled');
      await leaveApp(durationMs);

      expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    }
  );

  test('starts the timeout when a pending prompt succeeds', async () => {
    const { deviceLock } = await launchWithLock('cancelled', 'cancelled');
    let resolvePrompt;
    jest
      .spyOn(deviceLock, 'authenticateUser')
      .mockReturnValueOnce(new Promise(resolve => (resolvePrompt = resolve)));
    await pressButton('Unlock');
    await changeAppState('background');
    await act(async () => resolvePrompt('succeeded'));
    jest.setSystemTime(Date.now() + 60_000);
    await changeAppState('active');

    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });

  test('never prompts while the lock is off', async () => {
    const { deviceLock } = await renderApp();
    await leaveApp(60_000);

    expect(deviceLock.promptCount).toBe(0);
  });
});

describe('while locked', () => {
  test('does not prompt again on return after a cancelled prompt', async () => {
    const { deviceLock } = await launchWithLock('cancelled');
    await leaveApp(60_000);

    expect(deviceLock.promptCount).toBe(1);
  });

  test('keeps the screen of a widget link hidden', async () => {
    await launchWithLock('cancelled');
    const [, handleUrl] = Linking.addEventListener.mock.lastCall;
    await act(async () => handleUrl({ url: 'footing://quote' }));
    await settleApp();

    expect(
      screen.getByText('Save to favourites', { includeHiddenElements: true })
    ).not.toBeVisible();
  });

  test('keeps typed text', async () => {
    await launchWithLock('succeeded', 'cancelled');
    await pressTab('Journal');
    await pressButton('New entry');
    await enterText('Entry', 'Half a sentence');
    await leaveApp(60_000);
    await pressButton('Unlock');

    expect(screen.getByDisplayValue('Half a sentence')).toBeVisible();
  });

  test('dismisses the keyboard', async () => {
    await launchWithLock('succeeded', 'cancelled');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await leaveApp(60_000);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('hides an open sheet', async () => {
    await launchWithLock('succeeded', 'cancelled');
    await pressButton('Settings');
    await pressButton('Delete all data');
    expect(screen.getByTestId('sheet')).toBeOnTheScreen();

    await leaveApp(60_000);
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  test('opens Help, which closes to the lock', async () => {
    await launchWithLock('cancelled');
    await pressButton('Get help');
    expect(screen.getByText('Samaritans')).toBeVisible();

    await pressButton('Close');
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    test('leaves the app, although the hidden stack could go back', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp');
      Linking.getInitialURL.mockResolvedValueOnce('footing://quote');
      await launchWithLock('cancelled');
      await pressAndroidBack();

      expect(exitApp).toHaveBeenCalledTimes(1);
    });

    test('leaves a hidden sheet open', async () => {
      await launchWithLock('succeeded', 'cancelled');
      await pressButton('Settings');
      await pressButton('Delete all data');
      await leaveApp(60_000);
      await pressAndroidBack();
      await pressButton('Unlock');
      await waitUntilIdle();

      expect(screen.getByTestId('sheet')).toBeOnTheScreen();
    });

    test('returns from Help to the lock', async () => {
      await launchWithLock('cancelled');
      await pressButton('Get help');
      await pressAndroidBack();

      expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    });
  });
}
