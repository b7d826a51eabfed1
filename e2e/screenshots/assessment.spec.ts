import { rateStatements } from '../support/assessment';
import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('first assessment', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Take assessment');
  await app.findText('1 of 24').waitFor();
  await captureState(page, 'assessment', { isMainScreen: true });

  await rateStatements(app, 'Mostly like me', 1, 6);
  await app.pressButton('Close');
  await app.findText('Your assessment is part done').waitFor();
  await captureState(page, 'home-unfinished-assessment');

  await app.pressButton('Continue');
  await app.findText('7 of 24').waitFor();
  await captureState(page, 'assessment-resumed');

  await rateStatements(app, 'Mostly like me', 7, 24);
  await captureState(page, 'assessment-last');

  await app.failNextOperation('write');
  await app.pressButton('See results');
  await app.findControl('button', 'Try again').waitFor();
  await captureState(page, 'assessment-failed');

  await app.pressButton('Try again');
  await app.findText('Strengths').waitFor();
  await captureState(page, 'results-tie', {
    scrollTarget: app.findText('Strengths'),
  });

  await app.pressButton('Close');
  await captureState(page, 'home-recommended');
});

test('retake', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Progress');
  await app.pressButton(/2 January.*Anger/);
  await app.findText('Strengths').waitFor();
  // The radar grows on a canvas, where a wait for a stable DOM cannot see it.
  await page.clock.runFor(1_000);
  await captureState(page, 'results', { isMainScreen: true });
  await captureState(page, 'results-facets', {
    scrollTarget: app.findText('What your scores mean'),
  });

  await app.pressButton('Close');
  await app.failNextOperation('read');
  await app.pressButton(/10 October.*Discipline/);
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'results-failed');

  await app.pressButton('Try again');
  await app.findText('Strengths').waitFor();
  await captureState(page, 'results-finished-path', {
    scrollTarget: app.findText('Strengths'),
  });
});

test('failed and loading reads', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Progress');
  await app.findControl('button', 'Retake').waitFor();
  await app.failNextOperation('read');
  await app.pressButton('Retake');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'assessment-read-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'assessment-loading');

  await app.pressButton('Back');
  await app.pressButton(/2 January.*Anger/);
  await captureState(page, 'results-loading');
});
