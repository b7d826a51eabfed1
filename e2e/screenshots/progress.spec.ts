import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('activity', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Progress');
  await app.findText('best streak').waitFor();
  await captureState(page, 'progress-activity', { isMainScreen: true });

  await app
    .findControl('slider', /^Streak calendar/)
    .click({ position: { x: 245, y: 30 } });
  await captureState(page, 'progress-selected-day');
  await captureState(page, 'progress-sessions', {
    scrollTarget: app.findText('Sessions'),
  });
  await captureState(page, 'progress-thought-records', {
    scrollTarget: app.findText('Thought records'),
  });
  await captureState(page, 'progress-distortions', {
    scrollTarget: app.findText('Most frequent distortions'),
  });
  await captureState(page, 'progress-assessments', {
    scrollTarget: app.findText('Assessments'),
  });
});

test('activity without records', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Progress');
  await app.findText('best streak').waitFor();
  await captureState(page, 'progress-empty');
  await captureState(page, 'progress-empty-cards', {
    scrollTarget: app.findText('Thought records'),
  });
});

test('activity that does not load', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.findControl('button', 'Pick a path').waitFor();
  await app.failNextOperation('read');
  await app.pressTab('Progress');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'progress-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'progress-loading');
});

test('activity after a lapse', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.openApp({ now: '2027-02-03T18:40:00Z' });
  await app.pressTab('Progress');
  await app.findControl('button', 'Earlier weeks').waitFor();
  await captureState(page, 'progress-lapsed');
});

test('assessment history', async ({ app, page }) => {
  await app.openApp({ scenario: 'large' });
  await app.pressTab('Progress');
  await app.pressButton(/^See all/);
  await captureState(page, 'progress-assessment-history');
});
