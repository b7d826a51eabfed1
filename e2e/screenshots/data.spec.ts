import { captureState } from '../support/captureState';
import { chooseFile, downloadExport } from '../support/fileTransfer';
import { test } from '../support/test';

test('export and delete all', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample', failure: 'export' });
  await app.pressButton('Settings');
  await app.pressButton(/^Export data/);
  await app.findText('Could not export').waitFor();
  await captureState(page, 'export-failed', {
    scrollTarget: app.findControl('button', /^Export data/),
  });

  await app.pressButton('Delete all data');
  await app.waitForSheet();
  await captureState(page, 'delete-all');

  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.failNextOperation('write');
  await app.pressButton('Delete');
  await captureState(page, 'delete-all-failed');
});

test('restore', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressButton('Settings');
  const sampleExport = await downloadExport(app, page);
  await app.pressButton('Restore from an export');
  await captureState(page, 'restore-intro', { isMainScreen: true });

  await app.failNextOperation('pick');
  await app.pressButton('Choose a file');
  await captureState(page, 'restore-pick-failed');

  await chooseFile(app, page, sampleExport);
  await captureState(page, 'restore-preview', { isMainScreen: true });

  await app.failNextOperation('write');
  await app.pressButton('Restore');
  await captureState(page, 'restore-failed');

  await app.pressButton('Try again');
  await app.findText('Your data is restored').waitFor();
  await captureState(page, 'restore-done');
});

test('export and restore in progress', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressButton('Settings');
  const sampleExport = await downloadExport(app, page);
  await app.suspendReads();
  await app.pressButton(/^Export data/);
  await captureState(page, 'export-running', {
    scrollTarget: app.findControl('button', /^Export data/),
  });

  await app.pressButton('Restore from an export');
  await chooseFile(app, page, sampleExport);
  await app.pressButton('Restore');
  await captureState(page, 'restore-running');
});

test('restore refusals', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Settings');
  const emptyExport = JSON.parse(await downloadExport(app, page));
  const editExport = changes => JSON.stringify({ ...emptyExport, ...changes });
  await app.pressButton('Restore from an export');

  const moodEntries = [{ id: 'a', mood: 9, localDate: '2026-11-23' }];
  const files = [
    ['no-entries', editExport({})],
    ['invalid-value', editExport({ moodEntries })],
    ['newer-version', editExport({ schemaVersion: 2 })],
    ['malformed', '{"schemaVersion": 1'],
    ['empty-file', ''],
    ['not-export', '{"entries": []}', 'diary-backup.json'],
    ['not-text', Buffer.from([0xff, 0xd8]), 'IMG_2041.jpg'],
    ['too-large', Buffer.alloc(100_000_001), 'holiday.mp4'],
  ];
  for (const [stateName, content, fileName] of files) {
    await chooseFile(app, page, content, fileName);
    await captureState(page, `restore-${stateName}`);
  }
});
