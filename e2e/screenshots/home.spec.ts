import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('home without records', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.findText('Take the assessment or pick a path').waitFor();
  await captureState(page, 'home-empty');
});

test('home with an active path', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.findControl('button', 'Begin').waitFor();
  await captureState(page, 'home', { isMainScreen: true });

  await app.openApp({ now: '2027-01-14T14:00:00Z' });
  await app.findControl('button', 'Begin').waitFor();
  await captureState(page, 'home-lapsed-streak');

  await app.openApp({ failure: 'read' });
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'home-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'home-loading');
});

test('home with a finished path', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Paths');
  await app.pressButton(/^Discipline and resilience/);
  await app.pressButton('Make this my path');
  await app.findText('Home now follows this path').waitFor();
  await app.restartApp();
  await app.findText('Discipline path complete').waitFor();
  await captureState(page, 'home-finished-path');
  await captureState(page, 'home-shortcuts', {
    scrollTarget: app.findControl('button', 'Reframe'),
  });
});
