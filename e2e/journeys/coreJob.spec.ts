import { rateStatements } from '../support/assessment';
import { advanceSteps } from '../support/sessions';
import { expect, test } from '../support/test';

test('keeps a first day of assessment, session, thought record and mood after a restart', async ({
  app,
}) => {
  await app.openApp();
  await app.pressButton('I understand');
  await app.pressButton('Take assessment');
  await rateStatements(app, 'A little like me', 1, 24);
  await app.pressButton('See results');
  await app.pressButton('Start this path');

  await app.pressButton('Begin session 1');
  await advanceSteps(app, 7);
  await app.pressButton('Finish');
  await app.pressButton('Done');
  await app.pressButton('Back');

  await app.pressButton('Reframe');
  await app.enterText('Situation', 'Dan rewrote my slides.');
  await app.enterText('Automatic thought', 'He thinks I’m useless.');
  await app.findControl('checkbox', 'Angry').click();
  await app.enterText('Balanced thought', 'He changed three slides.');
  await app.pressButton('Complete');
  await app.pressButton('Back');

  await app.pressButton('Good');
  await app.waitForSheet();
  await app.enterText('Note', 'Calmer now.');
  await app.pressButton('Save check-in');
  await expect(app.findText('Check-in saved')).toBeVisible();

  await app.restartApp();
  await expect(app.findText('Step out, come back')).toBeVisible();
  await app.pressTab('Thoughts');
  await expect(app.findText('He changed three slides.')).toBeVisible();
  await app.pressTab('Progress');
  await expect(app.findControl('button', 'Retake')).toBeVisible();
  await app.pressTab('Mood');
  await expect(app.findText('Calmer now.')).toBeVisible();
});
