import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('settings', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Settings');
  await captureState(page, 'settings', { isMainScreen: true });

  await app.findControl('switch', 'Daily reminder').click();
  await app.pressButton('Around 20:00');
  await captureState(page, 'settings-reminder-time');
  await app.pressButton('Done');

  await app.failNextOperation('write');
  await app.findControl('switch', 'Haptics').click();
  await captureState(page, 'settings-failed', {
    scrollTarget: app.findControl('switch', 'Haptics'),
  });
  await app.pressButton('Try again');

  await app.findControl('switch', 'Lock Footing').click();
  await captureState(page, 'settings-data', {
    scrollTarget: app.findText('Your data'),
  });
  await captureState(page, 'settings-end', {
    scrollTarget: app.findText('Help and about'),
  });
});

test('about', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Settings');
  await app.pressButton('About');
  await captureState(page, 'about');
  await captureState(page, 'about-credits', {
    scrollTarget: app.findText('Where the words come from'),
  });
  await captureState(page, 'about-licences', {
    scrollTarget: app.findText('Fonts and icons'),
  });
});

test('reminder without permission', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty', notifications: 'denied' });
  await app.pressButton('Settings');
  await app.findControl('switch', 'Daily reminder').click();
  await app.findText('Open settings').waitFor();
  await captureState(page, 'settings-reminder-denied');
});

test('lock', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample', lock: 'cancelled' });
  await captureState(page, 'lock', { isMainScreen: true });

  await app.pressButton('Get help');
  await captureState(page, 'lock-help');
});

test('lock after a failed prompt', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty', lock: 'failed' });
  await app.findText(/^Your phone couldn’t confirm/).waitFor();
  await captureState(page, 'lock-failed');
});

for (const lock of ['failed', 'unavailable']) {
  test(`lock switch with the prompt result ${lock}`, async ({ app, page }) => {
    // In one launch, the two parameters would turn the lock on.
    await app.openApp({ scenario: 'empty' });
    await app.openApp({ lock });
    await app.pressButton('Settings');
    await app.findControl('switch', 'Lock Footing').click();
    await captureState(page, `settings-lock-${lock}`, {
      scrollTarget: app.findText('Your data'),
    });
  });
}
