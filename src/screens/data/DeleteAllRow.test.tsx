import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import {
  buildJournalEntry,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';

const RECORDS = {
  journalEntries: [buildJournalEntry({ body: 'Met Zebedee.' })],
};

async function typeKeyword(keyword) {
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', keyword);
}

async function deleteAllData() {
  await typeKeyword('DELETE');
  await pressButton('Delete');
}

function rejectOnce(service, methodName) {
  jest.spyOn(service, methodName).mockRejectedValueOnce(new Error('Failed'));
}

test.each(['', 'DELET', 'delete'])('disables Delete for %j', async keyword => {
  await renderApp();
  await typeKeyword(keyword);

  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('accepts the space that a keyboard adds after DELETE', async () => {
  await renderApp();
  await typeKeyword('DELETE ');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('clears reminders, the widget store, cached files and flags, in that order', async () => {
  const app = await renderApp();
  const calls = [];
  app.notifier.cancelAll = async () => calls.push('cancelAll');
  app.widgetStore.clearState = async () => calls.push('clearState');
  app.fileTransfer.deleteCachedFiles = async ageMs =>
    calls.push(`deleteCachedFiles(${ageMs})`);
  app.flagStore.clearFlags = async () => calls.push('clearFlags');
  await deleteAllData();

  expect(calls.slice(0, 4)).toEqual([
    'cancelAll',
    'clearState',
    'deleteCachedFiles(0)',
    'clearFlags',
  ]);
});

test.each([
  ['the tables', app => app.database.failOnce(/DELETE FROM journal_entries/)],
  ['reminders', app => rejectOnce(app.notifier, 'cancelAll')],
  ['the widget store', app => rejectOnce(app.widgetStore, 'clearState')],
  ['cached files', app => rejectOnce(app.fileTransfer, 'deleteCachedFiles')],
  ['the flags', app => rejectOnce(app.flagStore, 'clearFlags')],
])(
  'reaches the disclaimer on retry after clearing %s fails',
  async (_step, injectFailure) => {
    const app = await renderApp({
      records: RECORDS,
      settings: { lockEnabled: true, appearance: 'dark' },
    });
    injectFailure(app);
    await deleteAllData();
    expect(screen.getByRole('alert')).toHaveTextContent(/That didn’t finish/);

    await pressButton('Try again');
    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  }
);

test('offers a retry for a failure that follows closing the sheet', async () => {
  const app = await renderApp();
  let rejectDeletion;
  app.fileTransfer.deleteCachedFiles.mockReturnValueOnce(
    new Promise((_resolve, reject) => (rejectDeletion = reject))
  );
  await deleteAllData();
  await pressButton('Close');
  await waitUntilIdle();
  rejectDeletion(new Error('Failed'));
  await settleApp();
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

test('leaves no entry text or search word in the store', async () => {
  await renderApp({ records: RECORDS });
  const { store } = screen.UNSAFE_getByType(Provider).props;
  await pressTab('Journal');
  await enterText('Search your journal', 'zebedee');
  await waitUntilIdle();
  expect(JSON.stringify(store.getState())).toMatch(/zebedee/i);

  await pressTab('Home');
  await deleteAllData();
  expect(JSON.stringify(store.getState())).not.toMatch(/zebedee/i);
});

test('removes the retry of a failed autosave when the deletion starts', async () => {
  const app = await renderApp();
  await pressTab('Journal');
  await pressButton('New entry');
  app.database.failOnce(/INSERT INTO editor_drafts/);
  await enterText('Entry', 'Met Zebedee.');
  await pressButton('Close');
  await pressTab('Home');
  await typeKeyword('DELETE');
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();

  app.fileTransfer.deleteCachedFiles.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Delete');
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('shows onboarding again after the disclaimer', async () => {
  await renderApp();
  await deleteAllData();
  await pressButton('I understand');

  expect(screen.getByRole('button', { name: 'Skip' })).toBeVisible();
});
