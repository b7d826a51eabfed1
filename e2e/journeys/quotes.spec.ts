import { checkAccessibility } from '../support/accessibility';
import { expect, test } from '../support/test';

test('saves the quote of the day, and removes it after a restart', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton(/Quote of the day/);
  await app.pressButton('Save to favourites');
  await expect(app.findText('Favourites · 1')).toBeVisible();
  await checkAccessibility(page, 'quote');

  await app.restartApp();
  await app.pressButton(/Quote of the day/);
  await app.pressButton('Favourites · 1');
  await app.pressButton(/^Remove .*Maxims 496/);
  await app.waitForSheet();
  await app.pressButton('Remove');
  await expect(app.findText('Keep the ones that stay with you')).toBeVisible();
});
