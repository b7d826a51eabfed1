import { screen } from '@testing-library/react-native';

import {
  buildJournalEntry,
  pressButton,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';

async function openOnboarding() {
  const app = await renderApp({ isFirstRun: true });
  await pressButton('I understand');
  await waitUntilIdle();
  return app;
}

describe('disclaimer', () => {
  test('opens Help before it is accepted', async () => {
    await renderApp({ isFirstRun: true });
    await pressButton('Get help');

    expect(screen.getByText('Help, right now')).toBeVisible();
  });

  test('stores the time of acceptance', async () => {
    const { database } = await openOnboarding();

    expect(
      await database.selectRows('SELECT disclaimerAcceptedAt FROM settings')
    ).toEqual([
      { disclaimerAcceptedAt: expect.stringMatching(/^2027-01-08T18:40/) },
    ]);
  });

  test('sets its flag only after the settings write succeeds', async () => {
    const { database, flagStore } = await renderApp({ isFirstRun: true });
    database.failOnce(/INTO settings/);
    await pressButton('I understand');
    expect((await flagStore.getFlags()).isDisclaimerAccepted).toBe(false);

    await pressButton('Try again');
    expect((await flagStore.getFlags()).isDisclaimerAccepted).toBe(true);
  });
});

describe('onboarding', () => {
  test('is not skipped by a double tap on the disclaimer', async () => {
    await renderApp({ isFirstRun: true });
    await pressButton('I understand');
    await pressButton('Skip');

    expect(screen.getByText('Find your footing')).toBeVisible();
  });

  test('shows again after a restart until it is finished', async () => {
    const app = await openOnboarding();
    await app.restartApp();
    await waitUntilIdle();
    await pressButton('Skip');
    await app.restartApp();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('opens the assessment above Home', async () => {
    await openOnboarding();
    await pressButton('Take assessment');
    expect(screen.getByText('1 of 24')).toBeVisible();

    await pressButton('Close');
    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('retries the same choice after a failed flag write', async () => {
    const { flagStore } = await openOnboarding();
    jest
      .spyOn(flagStore, 'setFlag')
      .mockRejectedValueOnce(new Error('Disk full'));
    await pressButton('Take assessment');
    await pressButton('Try again');

    expect(screen.getByText('1 of 24')).toBeVisible();
  });
});

test('keeps records and settings when missing flags repeat the first run', async () => {
  const { database } = await renderApp({
    isFirstRun: true,
    records: { journalEntries: [buildJournalEntry({ body: 'Still here' })] },
    settings: { activePathId: 'anxiety' },
  });
  await pressButton('I understand');
  await waitUntilIdle();
  await pressButton('Skip');

  expect(screen.getByText('Anxiety and presence')).toBeVisible();
  expect(await database.selectRows('SELECT body FROM journal_entries')).toEqual(
    [{ body: 'Still here' }]
  );
});
