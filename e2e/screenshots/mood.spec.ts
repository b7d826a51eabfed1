import { captureState } from '../support/captureState';
import { test } from '../support/test';

// A click that waits for a moving sheet makes Playwright scroll the sheet's container.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function openMoodSection(app, scenario) {
  await app.openApp({ scenario });
  await app.pressTab('Progress');
  await app.pressTab('Mood');
}

test('mood insights', async ({ app, page }) => {
  await openMoodSection(app, 'sample');
  await app.findControl('slider', /^Mood chart/).click();
  await captureState(page, 'mood-week');

  await app.pressTab(/^30d/);
  await captureState(page, 'mood-month', { isMainScreen: true });

  await app.pressTab(/^90d/);
  await captureState(page, 'mood-quarter');
  await captureState(page, 'mood-history', {
    scrollTarget: app.findText('Check-ins'),
  });

  await app
    .findControl('button', /Yesterday/)
    .first()
    .click();
  await app.waitForSheet();
  await captureState(page, 'mood-edit');

  await app.pressButton('Delete check-in');
  await app.findText('Your check-in').waitFor({ state: 'hidden' });
  await captureState(page, 'mood-delete');
});

test('mood range without check-ins', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.openApp({ now: '2027-01-20T18:40:00Z' });
  await app.pressTab('Progress');
  await app.pressTab('Mood');
  await app.findText('No check-ins in the last 7 days').waitFor();
  await captureState(page, 'mood-empty-range');
});

test('mood insights that do not load', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Progress');
  await app.findText('1 check-in').waitFor();
  await app.failNextOperation('read');
  await app.pressTab('Mood');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'mood-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'mood-loading');
});

test('mood check-in', async ({ app, page }) => {
  await openMoodSection(app, 'empty');
  await captureState(page, 'mood-empty');

  await app.failNextOperation('read');
  await app.pressButton('New check-in');
  await app.waitForSheet();
  await captureState(page, 'mood-sheet-read-failed');

  await app.pressButton('Try again');
  await app.findText('That didn’t load').waitFor({ state: 'hidden' });
  await app.waitForSheet();
  await app.pressButton('Save check-in');
  await captureState(page, 'mood-sheet-no-mood');

  await app.findControl('radio', 'Good').click();
  await app.findControl('checkbox', 'Sleep').click();
  await app.findControl('checkbox', 'Exercise').click();
  await captureState(page, 'mood-sheet', { isMainScreen: true });

  await app.findControl('radio', 'Rough').click();
  await app.pressButton('Your own');
  await app.enterText('Your own tag', 'Night shift');
  await app.enterText('Note', 'They would be better off without me.');
  await app.findText('That sounds like a lot to carry').waitFor();
  await captureState(page, 'mood-sheet-crisis');

  await app.enterText('Note', 'Third late finish this week.');
  await app.pressButton('Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureState(page, 'mood-unsaved');

  await app.pressTab('Home');
  await captureState(page, 'mood-home-unsaved', {
    scrollTarget: app.findText('How are you doing?'),
  });

  await app.pressButton('Finish your unsaved check-in');
  await app.waitForSheet();
  await app.failNextOperation('write');
  await app.pressButton('Save check-in');
  await captureState(page, 'mood-sheet-save-failed');

  await app.pressButton('Try again');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.pressTab('Progress');
  await captureState(page, 'mood-too-few');
});
