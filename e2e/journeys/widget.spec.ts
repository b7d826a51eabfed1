import { checkAccessibility } from '../support/accessibility';
import { setSlider } from '../support/setSlider';
import { expect, test } from '../support/test';

test('previews and keeps a widget opacity of 20%', async ({ app, page }) => {
  const card = page.getByTestId('widget-card').last();
  await app.openApp({ scenario: 'empty' });
  await app.pressButton('Settings');
  await app.pressButton(/Widget help/);
  await app.findText('Good to know').waitFor();
  await checkAccessibility(page, 'widget help');

  await app.pressButton('Change the background');
  await setSlider(page, 'Background opacity', 20);
  await expect(card).toHaveCSS('background-color', 'rgba(13, 16, 22, 0.2)');
  await checkAccessibility(page, 'widget opacity');
  await app.pressButton('Done');
  await expect(app.findText('Widget background saved')).toBeVisible();

  await app.restartApp();
  await app.pressButton('Settings');
  await app.pressButton('Widget opacity');
  await expect(app.findText('20%')).toBeVisible();
});
