import { captureState } from '../support/captureState';
import { test } from '../support/test';

const LONGEST_QUOTE_TIME = '2027-03-07T09:00:00Z';

test('quote and favourites', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressButton(/Quote of the day/);
  await app.findText('Favourites · 6').waitFor();
  await captureState(page, 'quote', { isMainScreen: true });

  await app.pressButton('Favourites · 6');
  await captureState(page, 'favourites');

  await app
    .findControl('button', /^Remove /)
    .first()
    .click();
  await app.waitForSheet();
  await captureState(page, 'favourites-remove');
});

test('longest quote without favourites', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty', now: LONGEST_QUOTE_TIME });
  await app.findControl('button', 'Take assessment').waitFor();
  await captureState(page, 'home-longest-quote');

  await app.failNextOperation('read');
  await app.pressButton(/Quote of the day/);
  await app.findText('Your favourites didn’t load.').waitFor();
  await captureState(page, 'quote-failed');

  await app.pressButton('Try again');
  await app.pressButton('Favourites');
  await captureState(page, 'favourites-empty');

  await app.pressButton('Read today’s quote');
  await app.pressButton('Save to favourites');
  await app.findText('Saved to favourites').waitFor();
  await captureState(page, 'quote-saved');
});

test('failed and loading favourites', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.findControl('button', 'Take assessment').waitFor();
  await app.failNextOperation('read');
  await app.pressButton(/Quote of the day/);
  await app.findText('Your favourites didn’t load.').waitFor();
  await app.failNextOperation('read');
  await app.pressButton('Favourites');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'favourites-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'favourites-loading');
});
