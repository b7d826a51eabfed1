import { captureState } from '../support/captureState';
import { expect, test } from '../support/test';

const SECTION_TITLES = {
  examples: 'In real life',
  reasons: 'Why it’s tempting',
  technique: 'Three more questions',
  'when-true': 'When it’s simply true',
  further: 'Go further',
  usage: 'In your own thinking',
};

async function openLibrary(app, scenario) {
  await app.openApp({ scenario });
  await app.pressTab('Thoughts');
  await app.pressTab('Distortions');
}

test('distortion library', async ({ app, page }) => {
  await openLibrary(app, 'sample');
  await captureState(page, 'distortions-library', { isMainScreen: true });

  for (const name of ['Overgeneralisation', 'Magnification', 'Discounting']) {
    await app.pressButton(new RegExp(`^${name}`));
    await captureState(page, `distortion-${name.toLowerCase()}`);
    await app.pressButton('Back');
  }
});

test('distortion page', async ({ app, page }) => {
  await openLibrary(app, 'sample');
  await app.pressButton(/^Labelling/);
  await captureState(page, 'distortion-page', { isMainScreen: true });

  for (const [section, title] of Object.entries(SECTION_TITLES)) {
    await captureState(page, `distortion-page-${section}`, {
      isMainScreen: section === 'examples',
      scrollTarget: app.findText(title),
    });
  }
});

test('balanced thoughts', async ({ app, page }) => {
  await openLibrary(app, 'sample');
  await app.pressButton(/^Magnification/);
  await captureState(page, 'distortion-look-alike', {
    scrollTarget: app.findControl('button', /^Often confused with/),
  });

  await app.pressButton('See all your balanced thoughts');
  await captureState(page, 'distortion-balanced-thoughts');

  const cards = app.findControl('button', /Your balanced thought ·/);
  for (let cardCount = await cards.count(); cardCount > 0; cardCount -= 1) {
    await expect(cards).toHaveCount(cardCount);
    await cards.first().click();
    await app.pressButton('Delete record');
    await app.waitForSheet();
    await app.pressButton('Delete');
  }
  await app.findText('None here yet').waitFor();
  await app.findText('Record deleted').waitFor({ state: 'hidden' });
  await captureState(page, 'distortion-balanced-thoughts-empty');
});

test('distortion pages without their records', async ({ app, page }) => {
  const scrollTarget = app.findText('In your own thinking');
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Thoughts');
  await expect(page.getByLabel('Loading')).toHaveCount(0);
  await app.failNextOperation('read');
  await app.pressTab('Distortions');
  await captureState(page, 'distortions-library-failed');

  await app.pressButton('Try again');
  await app.pressButton(/^Mental filter/);
  await captureState(page, 'distortion-usage-empty', { scrollTarget });

  await app.failNextOperation('read');
  await app.pressButton(/^Often confused with/);
  await captureState(page, 'distortion-usage-failed', { scrollTarget });

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'distortion-usage-loading', { scrollTarget });
});
