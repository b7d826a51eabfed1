import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('cool down', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton(/Cool down/);
  await app.findText('Breathe out').waitFor();
  // Capturing every device and theme takes longer than the timer runs.
  await app.pressButton('Pause');
  await captureState(page, 'cool-down', { isMainScreen: true });

  await app.pressButton('Continue');
  await captureState(page, 'cool-down-choice');
});
