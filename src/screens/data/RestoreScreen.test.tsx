import { screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { pressButton, renderApp } from '../../../test/support';
import {
  buildPickedFile,
  editFixture,
  FIXTURE_TEXT,
  readAllData,
} from '../../../test/support/exportFiles';

const RESTORED_STREAK = /Current streak 4 days/;

async function openFromSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  await pressButton('Restore from an export');
  return app;
}

async function openFromOnboarding() {
  const app = await renderApp({ isFirstRun: true });
  await pressButton('I understand');
  await pressButton('Restore from an export');
  return app;
}

function chooseFile(app, content, overrides) {
  app.fileTransfer.pickFile.mockResolvedValueOnce(
    buildPickedFile(content, overrides)
  );
  return pressButton(/ file$/);
}

test('shows what the file holds before writing anything', async () => {
  const app = await openFromSettings();
  await chooseFile(app, FIXTURE_TEXT);

  expect(screen.getByText('Exported 8 January at 18:40')).toBeVisible();
  expect(screen.getByLabelText('Journal entries: 3')).toBeVisible();
  expect((await readAllData(app.database)).journalEntries).toEqual([]);
});

test('says so if the file holds no records', async () => {
  const app = await openFromSettings();
  await chooseFile(app, JSON.stringify(await readAllData(app.database)));

  expect(screen.getByText('No entries')).toBeVisible();
});

test('shows the restored streak on Home after Done', async () => {
  await chooseFile(await openFromSettings(), FIXTURE_TEXT);
  await pressButton('Restore');
  await pressButton('Done');
  await pressButton('Back');

  expect(screen.getByLabelText(RESTORED_STREAK)).toBeVisible();
});

test('keeps the parsed file out of the store', async () => {
  await chooseFile(await openFromSettings(), FIXTURE_TEXT);
  await pressButton('Restore');

  const { store } = screen.UNSAFE_getByType(Provider).props;
  expect(JSON.stringify(store.getState())).not.toContain('Rang Dad');
});

test('keeps the chosen file if the picker is then cancelled', async () => {
  await chooseFile(await openFromSettings(), FIXTURE_TEXT);
  await pressButton('Change file');

  expect(screen.getByLabelText('Journal entries: 3')).toBeVisible();
});

test.each([
  ['This file is empty', ''],
  ['This file is cut off or damaged', FIXTURE_TEXT.slice(0, 500)],
  ['This isn’t a Footing export', '{"entries": []}'],
  ['This file isn’t readable text', Buffer.from([0xff, 0xd8])],
  ['This file is from a newer Footing', editFixture(['schemaVersion'], 2)],
])('refuses a file with “%s”', async (title, content) => {
  await chooseFile(await openFromSettings(), content);

  expect(screen.getByRole('heading', { name: title })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
});

test('names the limit for an oversized file', async () => {
  await chooseFile(await openFromSettings(), '', { byteCount: 200_000_000 });

  expect(screen.getByText(/never over 100 MB/)).toBeVisible();
});

test('names the record, field and problem of an invalid value', async () => {
  const text = editFixture(['thoughtRecords', 0, 'balancedThought'], '');
  await chooseFile(await openFromSettings(), text);

  expect(screen.getByText('Thought record 1, from 6 January')).toBeVisible();
  expect(screen.getByText('Balanced thought')).toBeVisible();
  expect(screen.getByText('Missing or empty')).toBeVisible();
});

test('opens the picker on retry after it fails', async () => {
  const app = await openFromSettings();
  app.fileTransfer.pickFile.mockRejectedValueOnce(new Error('Copy failed'));
  await chooseFile(app, FIXTURE_TEXT);
  await pressButton('Try again');

  expect(screen.getByLabelText('Journal entries: 3')).toBeVisible();
});

test('restores on retry after a failed write', async () => {
  const app = await openFromSettings();
  await chooseFile(app, FIXTURE_TEXT);
  app.database.failOnce(/INSERT INTO journal_entries/);
  await pressButton('Restore');
  await pressButton('Try again');

  expect(screen.getByText('Your data is restored')).toBeVisible();
});

test('drops the retry of a failed restore once another file is chosen', async () => {
  const app = await openFromSettings();
  await chooseFile(app, FIXTURE_TEXT);
  app.database.failOnce(/INSERT INTO journal_entries/);
  await pressButton('Restore');
  await chooseFile(app, editFixture(['journalEntries'], []));

  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('finishes onboarding and opens Home after a restore from onboarding', async () => {
  const app = await openFromOnboarding();
  await chooseFile(app, FIXTURE_TEXT);
  await pressButton('Restore');

  expect(screen.getByLabelText(RESTORED_STREAK)).toBeVisible();
  expect((await app.flagStore.getFlags()).isOnboardingFinished).toBe(true);
});

test('opens Home on retry after finishing onboarding fails', async () => {
  const app = await openFromOnboarding();
  await chooseFile(app, FIXTURE_TEXT);
  jest
    .spyOn(app.flagStore, 'setFlag')
    .mockRejectedValueOnce(new Error('Write failed'));
  await pressButton('Restore');
  await pressButton('Try again');

  expect(screen.getByLabelText(RESTORED_STREAK)).toBeVisible();
});
