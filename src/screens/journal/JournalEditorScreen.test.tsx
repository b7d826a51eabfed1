import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildJournalEntry,
  changeAppState,
  enterText,
  performSystemBack,
  pressButton,
  pressTab,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  getDailyJournalPrompt,
  getNextJournalPrompt,
} from '../../content/journalPromptCatalogue';

async function openNewEntry() {
  const app = await renderApp();
  await pressTab('Journal');
  await pressButton('New entry');
  return app;
}

async function openStoredEntry() {
  const entry = buildJournalEntry({
    body: 'Old text',
    localDate: '2027-01-03',
  });
  const app = await renderApp({ records: { journalEntries: [entry] } });
  await pressTab('Journal');
  await pressButton(/Old text/);
  return app;
}

function selectEntries({ database }, columns = 'body') {
  return database.selectRows(`SELECT ${columns} FROM journal_entries`);
}

function selectDrafts({ database }) {
  return database.selectRows('SELECT * FROM editor_drafts');
}

describe('saving', () => {
  test('stores the title, the body and the daily prompt', async () => {
    const app = await openNewEntry();
    await enterText('Title (optional)', 'The call');
    await enterText('Entry', 'It took twelve minutes.');
    await pressButton('Save');

    expect(await selectEntries(app, 'title, body, prompt, localDate')).toEqual([
      {
        title: 'The call',
        body: 'It took twelve minutes.',
        prompt: getDailyJournalPrompt('2027-01-08'),
        localDate: '2027-01-08',
      },
    ]);
  });

  test.each([
    [
      'Another prompt',
      getNextJournalPrompt(getDailyJournalPrompt('2027-01-08')),
    ],
    ['Write without a prompt', null],
  ])('stores the prompt that results from "%s"', async (button, prompt) => {
    const app = await openNewEntry();
    await pressButton(button);
    await enterText('Entry', 'Text');
    await pressButton('Save');

    expect(await selectEntries(app, 'prompt')).toEqual([{ prompt }]);
  });

  test('rejects a body of whitespace', async () => {
    const app = await openNewEntry();
    await enterText('Entry', ' \n ');
    await pressButton('Save');

    expect(screen.getByText('Write something before you save.')).toBeVisible();
    expect(await selectEntries(app)).toEqual([]);
  });

  test('rejects 25,000 characters, states the excess and keeps the text', async () => {
    const app = await openNewEntry();
    await enterText('Entry', 'a'.repeat(25_000));
    await pressButton('Save');

    expect(screen.getByText(/^5,000 characters over/)).toBeVisible();
    expect(screen.getByLabelText('Entry').props.value).toHaveLength(25_000);
    expect(await selectEntries(app)).toEqual([]);
  });

  test('accepts a corrected body after a rejection', async () => {
    const app = await openNewEntry();
    await pressButton('Save');
    await enterText('Entry', 'Now there is text.');
    await pressButton('Save');

    expect(await selectEntries(app)).toEqual([{ body: 'Now there is text.' }]);
  });

  test('accepts 10,001 emoji', async () => {
    const app = await openNewEntry();
    await enterText('Entry', '🙂'.repeat(10_001));
    await pressButton('Save');

    expect(await selectEntries(app)).toEqual([{ body: '🙂'.repeat(10_001) }]);
  });

  test('writes once on a double tap', async () => {
    const { database } = await openNewEntry();
    await enterText('Entry', 'Text');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(
      database.statements.filter(sql => /INTO journal_entries/.test(sql))
    ).toHaveLength(1);
  });

  test('keeps the input after a failed write and saves it on retry', async () => {
    const app = await openNewEntry();
    await enterText('Entry', 'Still here');
    app.database.failOnce(/INTO journal_entries/);
    await pressButton('Save');
    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Still here');

    await pressButton('Try again');
    expect(await selectEntries(app)).toEqual([{ body: 'Still here' }]);
  });

  test('keeps localDate when an entry is edited', async () => {
    const app = await openStoredEntry();
    await enterText('Entry', 'New text');
    await pressButton('Save');

    expect(await selectEntries(app, 'body, localDate')).toEqual([
      { body: 'New text', localDate: '2027-01-03' },
    ]);
  });
});

describe('autosave', () => {
  test.each([
    ['Close', () => pressButton('Close')],
    ['the system back action', performSystemBack],
  ])('keeps the last word when %s follows at once', async (_name, leave) => {
    await openNewEntry();
    await enterText('Entry', 'The last word');
    await leave();
    await pressButton('New entry');

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('The last word');
  });

  test('keeps text when the app is backgrounded and killed', async () => {
    const app = await openNewEntry();
    await enterText('Entry', 'Interrupted');
    await changeAppState('background');
    await app.restartApp();
    await pressTab('Journal');

    expect(screen.getByText('Unsaved')).toBeVisible();
    expect(screen.getByText('Interrupted')).toBeVisible();
  });

  test('leaves no draft after a save', async () => {
    const app = await openNewEntry();
    await enterText('Entry', 'First');
    await waitUntilIdle();
    await enterText('Entry', 'First and second');
    await pressButton('Save');
    await waitUntilIdle();

    expect(await selectDrafts(app)).toEqual([]);
  });

  test('does not count a draft as activity', async () => {
    const app = await openNewEntry();
    await enterText('Entry', 'Unfinished');
    await pressButton('Close');

    expect(
      await app.database.selectRows('SELECT * FROM activity_days')
    ).toEqual([]);
  });

  test('starts a new entry from the prompt card while a draft exists', async () => {
    await openNewEntry();
    await enterText('Entry', 'Unfinished');
    await pressButton('Close');
    await pressButton('Write about this');

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('');
  });

  test('returns to the stored text when a draft is discarded', async () => {
    const app = await openStoredEntry();
    await enterText('Entry', 'Changed text');
    await pressButton('Close');
    await pressButton(/Changed text/);
    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Old text');
    expect(await selectDrafts(app)).toEqual([]);
  });

  test('offers a retry when the write on leaving fails', async () => {
    const app = await openNewEntry();
    await enterText('Entry', 'Nearly lost');
    app.database.failOnce(/INTO editor_drafts/);
    await pressButton('Close');
    await pressButton('Try again');

    expect(screen.getByText('Nearly lost')).toBeVisible();
  });
});

describe('deleting', () => {
  test('removes the entry after confirmation', async () => {
    const app = await openStoredEntry();
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await selectEntries(app)).toEqual([]);
    expect(screen.getByText('A page nobody else reads')).toBeVisible();
  });

  test('keeps the entry and closes the sheet on Cancel', async () => {
    const app = await openStoredEntry();
    await pressButton('Delete entry');
    await waitUntilIdle();
    await pressButton('Cancel');
    await waitUntilIdle();

    expect(screen.queryByText('Delete this entry?')).toBeNull();
    expect(await selectEntries(app)).toEqual([{ body: 'Old text' }]);
  });
});
