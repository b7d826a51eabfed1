import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildJournalEntry,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';

async function openJournal(entries) {
  const app = await renderApp({
    records: { journalEntries: entries.map(buildJournalEntry) },
  });
  await pressTab('Journal');
  return app;
}

async function searchJournal(query) {
  await enterText('Search your journal', query);
  await waitUntilIdle();
}

test('shows the empty state without entries', async () => {
  await openJournal([]);

  expect(screen.getByText('A page nobody else reads')).toBeVisible();
});

test('omits the empty state below an unsaved entry', async () => {
  await openJournal([]);
  await pressButton('New entry');
  await enterText('Entry', 'Unfinished');
  await pressButton('Close');

  expect(screen.getByText('Unsaved')).toBeVisible();
  expect(screen.queryByText('A page nobody else reads')).toBeNull();
});

test('shows the loading state, not the empty state, during the first read', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Journal' }));

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByText('A page nobody else reads')).toBeNull();
  await waitUntilIdle();
});

test('groups entries by month, newest first', async () => {
  await openJournal([
    { localDate: '2026-12-30' },
    { localDate: '2027-01-03' },
    { localDate: '2027-01-07' },
  ]);

  expect(
    screen.getAllByRole('heading').map(heading => heading.props.children)
  ).toEqual(['Journal', 'January', 'December 2026']);
});

test('highlights the original characters of a match deep in an entry', async () => {
  await openJournal([
    { body: `${'Long day. '.repeat(80)}Met Sam at the Café.` },
  ]);
  await searchJournal('cafe');

  expect(screen.getByTestId('search-match')).toHaveTextContent('Café');
});

test('returns from the no-results state to the full list', async () => {
  await openJournal([{ body: 'Walked to work.' }]);
  await searchJournal('cycled');
  expect(screen.getByText('Nothing matches')).toBeVisible();

  await pressButton('Show everything');
  expect(screen.getByText('Walked to work.')).toBeVisible();
});

test('shows a retry, not the empty state, after a failed read', async () => {
  const app = await renderApp({
    records: { journalEntries: [buildJournalEntry()] },
  });
  app.database.failOnce(/FROM journal_entries/);
  await pressTab('Journal');
  expect(screen.queryByText('A page nobody else reads')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByText('Walked to work.')).toBeVisible();
});

test('shows a retry, not an empty editor, when an entry fails to load', async () => {
  const app = await openJournal([{ body: 'Old text' }]);
  app.database.failOnce(/FROM journal_entries WHERE id/);
  await pressButton(/Old text/);
  expect(screen.queryByLabelText('Entry')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByLabelText('Entry')).toHaveDisplayValue('Old text');
});
