import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('database that does not open', async ({ app, page }) => {
  await app.openApp({ failure: 'open' });
  await captureState(page, 'startup-failed');
});
