import { captureState } from '../support/captureState';
import {
  completeRound,
  pressNext,
  readOptionLabels,
} from '../support/practice';
import { test } from '../support/test';

test.beforeEach(async ({ app }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Thoughts');
  await app.pressTab('Distortions');
});

test('practice questions', async ({ app, page }) => {
  async function chooseOption(kind) {
    const labels = await readOptionLabels(page);
    await app.findControl('radio', labels[kind]).click();
  }

  await app.pressButton(/^Overgeneralisation/);
  await app.pressButton('Practise this one');
  await captureState(page, 'practice-question', { isMainScreen: true });

  await chooseOption('correct');
  await captureState(page, 'practice-correct');

  await pressNext(app);
  await chooseOption('incorrect');
  await captureState(page, 'practice-incorrect', {
    scrollTarget: app.findText(/^(A closer fit|This one is)/),
  });

  await pressNext(app);
  await app.failNextOperation('write');
  await chooseOption('correct');
  await captureState(page, 'practice-save-failed');
});

test('practice summary', async ({ app, page }) => {
  await app.pressButton(/^Spot the distortion/);
  await completeRound(app, page, 0);
  await captureState(page, 'practice-summary-all');

  await app.pressButton('Five more');
  await completeRound(app, page, 1);
  await captureState(page, 'practice-summary', { isMainScreen: true });

  await app.pressButton('Five more');
  await completeRound(app, page, 5);
  await captureState(page, 'practice-summary-none');

  await app.failNextOperation('read');
  await app.pressButton('Five more');
  await captureState(page, 'practice-failed');

  await app.pressButton('Close');
  await app.suspendReads();
  await app.pressButton(/^Spot the distortion/);
  await captureState(page, 'practice-loading');
});
