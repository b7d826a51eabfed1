import { checkAccessibility } from '../support/accessibility';
import { completeRound } from '../support/practice';
import { expect, test } from '../support/test';

async function openLibrary(app) {
  await app.pressTab('Thoughts');
  await app.pressTab('Distortions');
}

test('reads a distortion page and starts a record from it', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'sample' });
  await openLibrary(app);
  await checkAccessibility(page, 'the library');
  await app.pressButton(/^Labelling/);
  await checkAccessibility(page, 'a distortion page');

  await app.pressButton('Next example');
  await expect(app.findText('Redundancy')).toBeInViewport({ ratio: 1 });
  await page.getByTestId('worked-examples').hover();
  await page.mouse.wheel(390, 0);
  await expect(app.findText('3 of 6')).toBeVisible();

  await app.pressButton('Use in a thought record');
  await expect(app.findControl('button', 'Labelling')).toBeVisible();
});

test('practises, and keeps the attempts after a restart', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await openLibrary(app);
  await app.pressButton(/^Spot the distortion/);
  await app.findText('1 of 5').waitFor();
  await checkAccessibility(page, 'a practice question');
  await completeRound(app, page, 1);
  await expect(app.findControl('img', '4 of 5 spotted')).toBeVisible();
  await checkAccessibility(page, 'the practice summary');
  await app.pressButton(/^Worth another look/);
  await expect(app.findText('Ask yourself')).toBeVisible();

  await app.restartApp();
  await openLibrary(app);
  await app.pressButton(/^Spot the distortion/);
  await completeRound(app, page, 0);
  await expect(app.findText('9 of 120 thoughts spotted')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.findText('Spot the distortion')).toBeVisible();
});
