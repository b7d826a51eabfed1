import { checkAccessibility } from '../support/accessibility';
import { chooseFile, downloadExport } from '../support/fileTransfer';
import { expect, test } from '../support/test';

function parseRecords(bytes) {
  const { exportedAt, settings, ...records } = JSON.parse(bytes);
  return records;
}

test('exports, deletes all data and restores it from onboarding', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressButton('Settings');
  const originalExport = await downloadExport(app, page);

  await app.pressButton('Delete all data');
  await app.waitForSheet();
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await checkAccessibility(page, 'delete all');
  await app.pressButton('Delete');

  await app.pressButton('I understand');
  await app.pressButton('Restore from an export');
  await chooseFile(app, page, originalExport.subarray(0, 5_000));
  await expect(app.findText('This file is cut off or damaged')).toBeVisible();
  await chooseFile(app, page, originalExport);
  await expect(app.findText('In this file')).toBeVisible();
  await checkAccessibility(page, 'restore preview');
  await app.pressButton('Restore');
  await expect(app.findControl('tab', 'Home')).toBeVisible();

  await app.restartApp();
  await app.pressButton('Settings');
  const laterExport = await downloadExport(app, page);
  expect(parseRecords(laterExport)).toEqual(parseRecords(originalExport));
});
