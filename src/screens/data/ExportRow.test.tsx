import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { changeAppState, pressButton, renderApp } from '../../../test/support';

const EXPORT_ROW = /^Export data/;

async function openSettings() {
  const app = await renderApp();
  await pressButton('Settings');
  return app;
}

test.each([
  ['reading', app => app.database.failOnce(/FROM journal_entries/)],
  [
    'writing the file',
    app =>
      app.fileTransfer.shareFile.mockRejectedValueOnce(new Error('ENOSPC')),
  ],
])('exports on retry after %s fails', async (_step, injectFailure) => {
  const app = await openSettings();
  injectFailure(app);
  await pressButton(EXPORT_ROW);
  expect(screen.getByRole('alert')).toHaveTextContent('Could not export');

  app.fileTransfer.shareFile.mockClear();
  await pressButton('Try again');
  expect(app.fileTransfer.shareFile).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('reports no success, which a cancelled share would make untrue', async () => {
  await openSettings();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressButton(EXPORT_ROW);

  expect(screen.queryByText(/exported/i)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('ignores a tap while the share sheet is open', async () => {
  const app = await openSettings();
  app.fileTransfer.shareFile.mockReturnValue(new Promise(() => undefined));
  await pressButton(EXPORT_ROW);
  await pressButton(EXPORT_ROW);

  expect(app.fileTransfer.shareFile).toHaveBeenCalledTimes(1);
});

test('deletes hour-old cached files on launch and on return to the foreground', async () => {
  const app = await renderApp();
  await changeAppState('background');
  await changeAppState('active');

  expect(app.fileTransfer.deleteCachedFiles.mock.calls).toEqual([
    [3_600_000],
    [3_600_000],
  ]);
});
