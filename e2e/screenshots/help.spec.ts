import { captureState } from '../support/captureState';
import { test } from '../support/test';

async function openRegionSheet(app) {
  await app.pressButton(/Change region/);
  await app.waitForSheet();
}

test('help', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Help');
  await captureState(page, 'help', { isMainScreen: true });

  await openRegionSheet(app);
  await captureState(page, 'help-regions');

  await app.findControl('radio', 'United States').click();
  // Stands in for a device with no messages app: Linking calls window.open.
  await page.evaluate(() => {
    window.open = url => {
      throw new Error(`Injected failure to open ${url}`);
    };
  });
  await app.pressButton('Text 988');
  await captureState(page, 'help-contact-failed', {
    scrollTarget: app.findControl('button', 'Call 988'),
  });

  await openRegionSheet(app);
  await app.findControl('radio', 'Somewhere else').click();
  await app.findText('A helpline near you').waitFor();
  await captureState(page, 'help-unlisted-region');
});
