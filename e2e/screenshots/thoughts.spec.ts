import { captureState } from '../support/captureState';
import { setSlider } from '../support/setSlider';
import { test } from '../support/test';

async function writeThought(app) {
  await app.enterText('Situation', 'Dan rewrote my slides without asking.');
  await app.enterText('Automatic thought', 'He thinks I’m useless.');
}

async function toggleNoChange(app) {
  await app.findControl('checkbox', 'Angry: no change').click();
  await app.findControl('checkbox', 'Ashamed: no change').click();
}

async function saveChanges(app) {
  await app.pressButton('Save');
  await app.findText('Record saved').waitFor();
  await app.findText('Record saved').waitFor({ state: 'hidden' });
}

test('thought record list', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Thoughts');
  const searchField = app.findControl('searchbox', 'Search your records');
  await searchField.waitFor();
  await captureState(page, 'thoughts-list', { isMainScreen: true });

  await searchField.fill('work');
  await page.getByTestId('search-match').first().waitFor();
  await captureState(page, 'thoughts-search');

  await searchField.fill('zeppelin');
  await app.findText('Nothing matches').waitFor();
  await captureState(page, 'thoughts-no-results');

  await app.failNextOperation('read');
  await searchField.fill('dad');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'thoughts-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'thoughts-loading');
});

test('thought record drafts', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Thoughts');
  await captureState(page, 'thoughts-empty');

  await app.pressButton('New thought record');
  await captureState(page, 'thoughts-editor-empty');

  await app.pressButton('Complete');
  await captureState(page, 'thoughts-editor-errors');

  await app.enterText('Situation', 'A long day. '.repeat(2_100));
  await app.pressButton('Complete');
  await captureState(page, 'thoughts-editor-too-long', {
    scrollTarget: app.findText(/characters over/),
  });

  await writeThought(app);
  await app.pressButton('More emotions');
  await app.pressButton('Your own');
  await app.enterText('Name the emotion', 'Sidelined');
  await captureState(page, 'thoughts-editor-own-emotion', {
    scrollTarget: app.findText('Emotions'),
  });

  await app.pressButton('Close');
  await captureState(page, 'thoughts-unsaved');

  await app.pressButton('New thought record');
  await app.failNextOperation('write');
  await app.pressButton('Save as draft');
  await captureState(page, 'thoughts-editor-failed');

  await app.pressButton('Try again');
  await app.pressButton(/pick it up/);
  await app.pressButton('Delete record');
  await app.findText('Draft saved').waitFor({ state: 'hidden' });
  await app.waitForSheet();
  await captureState(page, 'thoughts-delete');

  await app.failNextOperation('write');
  await app.pressButton('Delete');
  await captureState(page, 'thoughts-delete-failed');
});

test('complete thought record', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Thoughts');
  await app.pressButton('New thought record');
  await writeThought(app);
  await app.findControl('checkbox', 'Angry').click();
  await app.findControl('checkbox', 'Ashamed').click();
  await setSlider(page, 'Angry at the time', 80);
  await setSlider(page, 'Ashamed at the time', 55);
  await captureState(page, 'thoughts-editor-notice', {
    isMainScreen: true,
    scrollTarget: app.findText('1 · Notice').locator('..'),
  });

  await app.pressButton('Choose distortions');
  await app.waitForSheet();
  await app.findControl('checkbox', 'Labelling').click();
  await app.findControl('checkbox', 'Jumping to conclusions').click();
  await captureState(page, 'thoughts-picker');

  await app.pressButton('Use these 2');
  await app.enterText('Evidence for', 'He didn’t tell me before the meeting.');
  await app.enterText('Evidence against', 'He asked me to present it.');
  await captureState(page, 'thoughts-editor-test', {
    scrollTarget: app.findText('2 · Test').locator('..'),
  });

  await app.enterText(
    'Balanced thought',
    'He changed three slides out of twenty. I can ask him to check with me first.'
  );
  await setSlider(page, 'Angry now', 35);
  await captureState(page, 'thoughts-editor-reframe', {
    scrollTarget: app.findText('Emotions now'),
  });

  await setSlider(page, 'Ashamed now', 20);
  await app.pressButton('Complete');
  await app.findText('What shifted').waitFor();
  await app.findText('Record saved').waitFor({ state: 'hidden' });
  await captureState(page, 'thoughts-detail', { isMainScreen: true });

  const scrollTarget = app.findText('How it felt');
  await app.pressButton('Edit record');
  await toggleNoChange(app);
  await saveChanges(app);
  await captureState(page, 'thoughts-detail-unchanged', { scrollTarget });

  await app.pressButton('Edit record');
  await toggleNoChange(app);
  await saveChanges(app);
  await captureState(page, 'thoughts-detail-unrated', { scrollTarget });

  await app.pressButton('Edit record');
  await setSlider(page, 'Ashamed now', 70);
  await saveChanges(app);
  await captureState(page, 'thoughts-detail-increased', { scrollTarget });
});

test('pending thought record reads', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Thoughts');
  const completeRecord = app.findControl('button', /He changed three slides/);
  const draftRecord = app.findControl('button', /further along by forty/);
  await completeRecord.waitFor();

  await app.failNextOperation('read');
  await completeRecord.click();
  await captureState(page, 'thoughts-detail-failed');

  await app.pressButton('Back');
  await app.failNextOperation('read');
  await draftRecord.click();
  await captureState(page, 'thoughts-editor-read-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'thoughts-editor-loading');

  await app.pressButton('Close');
  await completeRecord.click();
  await captureState(page, 'thoughts-detail-loading');
});

test('deleted thought record', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Thoughts');
  await app.pressButton(/He changed three slides/);
  await app.pressButton('Labelling');
  await app.pressButton(/He changed three slides/);
  await app.pressButton('Delete record');
  await app.waitForSheet();
  await app.pressButton('Delete');
  await app.findText('Record deleted').waitFor();
  await app.pressButton('Back');
  await app.findText('This record has been deleted').waitFor();
  await captureState(page, 'thoughts-detail-deleted');
});
