import { checkAccessibility } from '../support/accessibility';
import { setSlider } from '../support/setSlider';
import { expect, test } from '../support/test';

test('drafts, completes, finds and deletes a thought record', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Thoughts');
  await app.pressButton('Start a thought record');
  await app.enterText('Situation', 'Dan rewrote my slides.');
  await app.enterText('Automatic thought', 'He thinks I’m useless.');
  await app.findControl('checkbox', 'Angry').click();
  await setSlider(page, 'Angry at the time', 80);
  await app.pressButton('Complete');
  await expect(app.findText('Write a balanced thought.')).toBeInViewport();
  await expect(page.getByTestId('pinned-thought')).toBeInViewport();
  await app.pressButton('Save as draft');
  await expect(app.findText('Draft · pick it up')).toBeVisible();

  await app.restartApp();
  await app.pressTab('Thoughts');
  await app.pressButton(/pick it up/);
  await app.findText('1 · Notice').waitFor();
  await checkAccessibility(page, 'thought record editor');
  await app.pressButton('Choose distortions');
  await app.waitForSheet();
  await app.findControl('checkbox', 'Labelling').click();
  await app.pressButton('Use this one');
  await app.enterText('Evidence against', 'He thanked me at the café.');
  await app.enterText('Balanced thought', 'He changed three slides.');
  await setSlider(page, 'Angry now', 35);
  await app.pressButton('Complete');
  await expect(
    app.findControl('img', 'Angry, from 80 to 35 out of 100')
  ).toBeVisible();
  await app.findText('Record saved').waitFor({ state: 'hidden' });
  await checkAccessibility(page, 'thought record detail');

  await app.pressButton('Back');
  await app.findControl('searchbox', 'Search your records').fill("i'm cafe");
  await expect(page.getByTestId('search-match')).toHaveText(['I’m', 'café']);
  await checkAccessibility(page, 'thought record list');

  await app.pressButton(/useless/);
  await app.pressButton('Delete record');
  await app.waitForSheet();
  await app.pressButton('Delete');
  await expect(app.findText('Nothing matches')).toBeVisible();
});
