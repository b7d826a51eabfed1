import { checkAccessibility } from '../support/accessibility';
import { advanceSteps, openSession } from '../support/sessions';
import { expect, test } from '../support/test';

test('resumes a session after a restart, finishes it and rereads the answer', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await openSession(app, 'Anger', 1);
  await advanceSteps(app, 2);
  await app.enterText('Your answer', 'Being interrupted.');
  await checkAccessibility(page, 'prompt');
  await app.pressButton('Close');
  await expect(app.findText('Continue session 1')).toBeVisible();
  await checkAccessibility(page, 'path detail');

  await app.restartApp();
  await openSession(app, 'Anger', 1);
  await expect(app.findControl('textbox', 'Your answer')).toHaveValue(
    'Being interrupted.'
  );
  await advanceSteps(app, 5);
  await app.pressButton('Finish');
  await expect(app.findText('1-day streak')).toBeVisible();
  await checkAccessibility(page, 'closing screen');

  await app.pressButton('Done');
  await app.pressButton(/^Session 1:/);
  await expect(app.findText('Being interrupted.')).toBeVisible();
});

test('cools down and opens a thought record', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton(/Cool down/);
  await expect(app.findText('Breathe out')).toBeVisible();
  await checkAccessibility(page, 'cool down');

  await app.pressButton('Continue');
  await app.pressButton('Write the thought down');
  await expect(app.findControl('textbox', 'Situation')).toBeVisible();
});
