import { captureState } from '../support/captureState';
import { openSession } from '../support/sessions';
import { test } from '../support/test';

test('paths list and detail', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Paths');
  await captureState(page, 'paths-list', { isMainScreen: true });

  await app.pressButton(/Anger and emotion/);
  await captureState(page, 'path-detail', { isMainScreen: true });
  await captureState(page, 'path-detail-scrolled', {
    scrollTarget: app.findText('Your flare-up plan'),
  });

  await app.pressButton('Back');
  await app.pressButton(/^Discipline and resilience/);
  await captureState(page, 'path-detail-finished');

  await app.pressButton('Choose another path');
  await app.pressButton(/^Confidence/);
  await captureState(page, 'path-detail-new');

  await app.failNextOperation('write');
  await app.pressButton('Make this my path');
  await captureState(page, 'path-detail-failed');
});

test('past answers', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Paths');
  await app.pressButton(/Anger and emotion/);
  await app.findText('Before next time').waitFor();
  await app.failNextOperation('read');
  await app.pressButton(/^Session 2:/);
  await captureState(page, 'session-answers-failed');

  await app.pressButton('Try again');
  await captureState(page, 'session-answers');

  await app.pressButton('Clear answers');
  await app.waitForSheet();
  await captureState(page, 'session-answers-clear');

  await app.pressButton('Clear');
  await app.findText('No written answers.').waitFor();
  await app.findText('Answers cleared').waitFor({ state: 'hidden' });
  await captureState(page, 'session-answers-cleared');
});

test('failed read', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await openSession(app, 'Anger', 2);
  await app.pressButton('Clear answers');
  await app.waitForSheet();
  // Home has cached the progress, so only the refetch after a write can fail.
  await app.failNextOperation('read');
  await app.pressButton('Clear');
  await app.findText('No written answers.').waitFor();
  await app.findText('Answers cleared').waitFor({ state: 'hidden' });
  await app.pressButton('Back');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'path-detail-read-failed');

  await app.pressButton('Back');
  await captureState(page, 'paths-list-failed');
});
