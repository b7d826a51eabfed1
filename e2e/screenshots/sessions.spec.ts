import { getPath } from '../../src/content/paths';
import { captureState } from '../support/captureState';
import { advanceSteps, openSession } from '../support/sessions';
import { test } from '../support/test';

/** The trail's animation starts after a delay, during which the DOM is stable. */
function waitForTrailAnimation(page) {
  const fadedRipple = page.locator('circle[fill-opacity="0"]');
  return fadedRipple.waitFor({ state: 'attached' });
}

test('text, prompts and the closing screen', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await openSession(app, 'Anger', 3);
  await advanceSteps(app, 1);
  await captureState(page, 'session-text', { isMainScreen: true });

  await advanceSteps(app, 1);
  await app.pressButton('Close');
  await captureState(page, 'path-detail-started', {
    scrollTarget: app.findText('Before next time'),
  });

  await app.pressButton('Continue session 3');
  await captureState(page, 'session-resumed');

  await advanceSteps(app, 2);
  await captureState(page, 'session-prompt-empty');

  await app.enterText('Your answer', 'A long day. '.repeat(2_100));
  await app.pressButton('Continue');
  await captureState(page, 'session-prompt-too-long');

  await app.enterText(
    'Your answer',
    'He left me off the email on purpose, to make me look slow.'
  );
  await captureState(page, 'session-prompt', { isMainScreen: true });

  await advanceSteps(app, 3);
  await app.enterText(
    'Your answer',
    'Most people aren’t thinking about me at all. They’re just late.'
  );
  await app.failNextOperation('write');
  await app.pressButton('Finish');
  await captureState(page, 'session-finish-failed');

  await app.pressButton('Try again');
  await waitForTrailAnimation(page);
  await captureState(page, 'session-complete', { isMainScreen: true });
});

test('breathing and the help link', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await openSession(app, 'Anger', 1);
  await advanceSteps(app, 6);
  await captureState(page, 'session-breathing', { isMainScreen: true });

  await advanceSteps(app, 1);
  await captureState(page, 'session-help-link');
});

test('thought record step', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await openSession(app, 'Anger', 4);
  await advanceSteps(app, 6);
  await captureState(page, 'session-thought-record', {
    scrollTarget: app.findText('Thought record'),
  });

  await app.pressButton('Start a thought record');
  await app.enterText('Situation', 'The kitchen was left in a mess.');
  await app.enterText('Automatic thought', 'He should know by now.');
  await app.pressButton('Save as draft');
  await app.findControl('button', 'Edit the record').waitFor();
  await captureState(page, 'session-thought-record-saved', {
    scrollTarget: app.findControl('button', 'Edit the record'),
  });
});

test('failed and loading player', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Paths');
  await app.pressButton(/Anger and emotion/);
  await app.findText('Know your warning signs').waitFor();
  await app.failNextOperation('read');
  await app.pressButton('Begin session 1');
  await captureState(page, 'session-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'session-loading');
});

test('the end of a path', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Paths');
  await app.pressButton(/Anger and emotion/);
  for (const { order, steps } of getPath('anger').sessions.slice(2)) {
    await app.pressButton(`Begin session ${order}`);
    await advanceSteps(app, steps.length - 1);
    await app.pressButton('Finish');
    if (order < 7) await app.pressButton('Done');
  }
  await waitForTrailAnimation(page);
  await captureState(page, 'session-complete-path');
});

test('closing screen without its data', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await openSession(app, 'Anger', 1);
  await advanceSteps(app, 7);
  await app.failNextOperation('read');
  await app.pressButton('Finish');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'session-complete-failed');
});

test('closing screen while loading', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await openSession(app, 'Anger', 1);
  await advanceSteps(app, 7);
  await app.suspendReads();
  await app.pressButton('Finish');
  await app.findControl('progressbar', 'Loading').waitFor();
  await captureState(page, 'session-complete-loading');
});
