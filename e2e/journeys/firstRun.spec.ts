import { checkAccessibility } from '../support/accessibility';
import { rateStatements } from '../support/assessment';
import { expect, test } from '../support/test';

test('goes from a fresh install to the recommended path, across a restart', async ({
  app,
  page,
}) => {
  await app.openApp();
  await checkAccessibility(page, 'disclaimer');
  await app.pressButton('I understand');
  await app.pressButton('Take assessment');
  await rateStatements(app, 'A little like me', 1, 18);
  await expect(app.findText('19 of 24')).toBeVisible();
  const firstOption = app.findControl('radio', 'Not at all like me');
  const firstOptionBox = await firstOption.boundingBox();

  await app.restartApp();
  await app.pressButton('Continue');
  await rateStatements(app, 'A little like me', 19, 24);
  expect(await firstOption.boundingBox()).toEqual(firstOptionBox);
  await app.pressButton('See results');
  await expect(app.findText('Anger and emotion')).toBeVisible();
  await checkAccessibility(page, 'results');
  await app.pressButton('Start this path');
  await expect(app.findText('Your flare-up plan')).toBeVisible();

  await app.restartApp();
  await expect(app.findText('Know your warning signs')).toBeVisible();
  await expect(app.findText('Quote of the day')).toBeInViewport();
  await checkAccessibility(page, 'home');
});
