import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('database that does not open', async ({ app, page }) => {
  await app.openApp({ failure: 'open' });
  await captureState(page, 'startup-failed');
});

test('database from a newer version', async ({ app, page }) => {
  await app.openApp({ failure: 'version' });
  await app.findText('Update Footing to continue').waitFor();
  await captureState(page, 'startup-newer-database');
});
