import { screen } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressTab,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';

const CRISIS_TEXT = 'They would be better off without me.';
const CRISIS_TITLE = 'That sounds like a lot to carry';

describe('in the journal', () => {
  async function writeCrisisEntry() {
    const app = await renderApp();
    await pressTab('Journal');
    await pressButton('New entry');
    await enterText('Entry', CRISIS_TEXT);
    return app;
  }

  test('appears while typing', async () => {
    await writeCrisisEntry();
    await waitUntilIdle();

    expect(screen.getByText(CRISIS_TITLE)).toBeVisible();
  });

  test('appears after an immediate save, which it does not block', async () => {
    const { database } = await writeCrisisEntry();
    await pressButton('Save');

    expect(screen.getByText(CRISIS_TITLE)).toBeVisible();
    expect(
      await database.selectRows('SELECT body FROM journal_entries')
    ).toEqual([{ body: CRISIS_TEXT }]);
  });

  test('stays dismissed while the text gains no match', async () => {
    await writeCrisisEntry();
    await waitUntilIdle();
    await pressButton('Dismiss');
    await enterText('Entry', `${CRISIS_TEXT} I slept badly.`);
    await waitUntilIdle();

    expect(screen.queryByText(CRISIS_TITLE)).toBeNull();
  });
});

describe('in a check-in', () => {
  async function writeCrisisNote() {
    await renderApp();
    await pressButton('Low');
    await waitUntilIdle();
    await enterText('Note', CRISIS_TEXT);
  }

  test('appears in the sheet while typing', async () => {
    await writeCrisisNote();
    await waitUntilIdle();

    expect(screen.getByTestId('sheet')).toContainElement(
      screen.getByText(CRISIS_TITLE)
    );
  });

  test('appears on Home after an immediate save', async () => {
    await writeCrisisNote();
    await pressButton('Save check-in');
    await waitUntilIdle();

    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByText(CRISIS_TITLE)).toBeVisible();
  });

  test('replaces the sheet with Help', async () => {
    await writeCrisisNote();
    await waitUntilIdle();
    await pressButton('Get help');
    await waitUntilIdle();

    expect(screen.queryByTestId('sheet')).toBeNull();
    expect(screen.getByText('Help, right now')).toBeVisible();
  });
});
