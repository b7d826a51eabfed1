import { checkAccessibility } from '../support/accessibility';
import { expect, test } from '../support/test';

test('keeps the reminder and the appearance after a restart', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Settings');
  await app.findControl('switch', 'Daily reminder').click();
  await app.pressButton('Around 20:00');
  await page.getByLabel('Reminder time').fill('07:30');
  await app.pressButton('Done');
  await app.findControl('radio', 'Dark').click();
  await expect(app.findControl('radio', 'Dark')).toBeChecked();

  await app.restartApp();
  await app.pressButton('Settings');
  await expect(app.findControl('button', 'Around 07:30')).toBeVisible();
  await expect(app.findControl('radio', 'Dark')).toBeChecked();
  await checkAccessibility(page, 'Settings');

  await app.pressButton('About');
  await expect(app.findText(/^Version \d/)).toBeVisible();
  await checkAccessibility(page, 'About');
});

test('allows only Help until the app is unlocked', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample', lock: 'cancelled' });
  await expect(app.findText('Footing is locked')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([/Unlock/, 'Get help']);
  await checkAccessibility(page, 'Lock');

  const hiddenTab = page.locator('[role=tab][aria-label=Journal]');
  await hiddenTab.focus();
  await expect(hiddenTab).not.toBeFocused();

  await app.pressButton('Get help');
  await expect(app.findText('Samaritans')).toBeVisible();
  await app.pressButton('Close');
  await app.pressButton('Unlock');
  await app.pressTab('Journal');
  await expect(app.findText('January')).toBeVisible();
});
