import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('first run', async ({ app, page }) => {
  await app.openApp();
  await captureState(page, 'disclaimer', { isMainScreen: true });

  await app.failNextOperation('write');
  await app.pressButton('I understand');
  await app.findControl('button', 'Try again').waitFor();
  await captureState(page, 'disclaimer-failed');

  await app.pressButton('Try again');
  await app.findText('Find your footing').waitFor();
  await captureState(page, 'onboarding', { isMainScreen: true });

  // AsyncStorage writes through localStorage in a browser.
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = () => {
      Storage.prototype.setItem = setItem;
      throw new Error('Injected failure of setItem');
    };
  });
  await app.pressButton('Skip');
  await app.findControl('button', 'Try again').waitFor();
  await captureState(page, 'onboarding-failed');

  await app.pressButton('Try again');
  await app.pressButton('Settings');
  await app.pressButton(/Disclaimer/);
  await app.findText('Self-help, not treatment').waitFor();
  await captureState(page, 'disclaimer-text');
});
