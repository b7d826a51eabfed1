import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressElement,
  renderApp,
  waitUntilIdle,
} from './support';

describe('onboarding', () => {
  async function openOnboarding() {
    const app = await renderApp({ isFirstRun: true });
    await pressButton('I understand');
    await waitUntilIdle();
    return app;
  }

  test('requests no notification permission when it is skipped', async () => {
    const { notifier } = await openOnboarding();
    await pressButton('Skip');

    expect(notifier.requestCount).toBe(0);
  });

  test('requests notification permission when the reminder is turned on', async () => {
    const { notifier } = await openOnboarding();
    await pressElement(
      screen.getByRole('switch', { name: 'A daily reminder?' })
    );

    expect(notifier.requestCount).toBe(1);
  });

  test('says that there is no cloud backup', async () => {
    await openOnboarding();

    expect(screen.getByText(/Nothing is backed up/)).toBeVisible();
  });
});

describe('Settings', () => {
  test('says that an export is the only backup and is readable', async () => {
    await renderApp();
    await pressButton('Settings');

    expect(screen.getByText(/only backup.*Anyone who has/)).toBeVisible();
  });

  test.each([
    [/^Help/, 'Help, right now'],
    [/^Disclaimer/, /not a substitute for professional/],
  ])('opens the screen of row %s', async (rowName, expectedText) => {
    await renderApp();
    await pressButton('Settings');
    await pressButton(rowName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

test('keeps no crisis match after a restart', async () => {
  const cardTitle = 'That sounds like a lot to carry';
  const app = await renderApp();
  await pressButton('Write');
  await enterText('Entry', 'They would be better off without me.');
  await pressButton('Save');
  expect(screen.getByText(cardTitle)).toBeVisible();

  await app.restartApp();
  expect(screen.queryByText(cardTitle)).toBeNull();
});
