import { captureState } from '../support/captureState';
import { test } from '../support/test';

test('journal list', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Journal');
  await app.findText('January').waitFor();
  await captureState(page, 'journal-list', { isMainScreen: true });

  const searchField = app.findControl('searchbox', 'Search your journal');
  await searchField.fill('dad');
  await page.getByTestId('search-match').first().waitFor();
  await captureState(page, 'journal-search');

  await searchField.fill('zeppelin');
  await app.findText('Nothing matches').waitFor();
  await captureState(page, 'journal-no-results');

  await app.failNextOperation('read');
  await searchField.fill('work');
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'journal-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'journal-loading');
});

test('journal editor', async ({ app, page }) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Journal');
  await captureState(page, 'journal-empty');

  await app.pressButton('New entry');
  await captureState(page, 'journal-editor-empty');

  await app.enterText('Entry', 'A long day. '.repeat(2_100));
  await app.pressButton('Save');
  await captureState(page, 'journal-editor-too-long');

  await app.enterText(
    'Entry',
    'Third night of no sleep. I keep telling everyone I’m fine, and some days I think they would be better off without me.'
  );
  await app.findText('That sounds like a lot to carry').waitFor();
  await captureState(page, 'journal-editor-crisis');

  await app.pressButton('Dismiss');
  await app.enterText('Title (optional)', 'The call with Dad');
  await app.enterText(
    'Entry',
    'Put it off all week, and it took twelve minutes.'
  );
  await app.pressButton('Close');
  await captureState(page, 'journal-unsaved');

  await app.pressButton('New entry');
  await app.pressButton('Write without a prompt');
  await app.pressButton('Discard');
  await captureState(page, 'journal-editor-discard');

  await app.pressButton('Keep');
  await app.pressButton('Use today’s prompt');
  await app.failNextOperation('write');
  await app.pressButton('Save');
  await captureState(page, 'journal-editor-failed', { isMainScreen: true });

  await app.pressButton('Try again');
  await app.pressButton(/The call with Dad/);
  await app.pressButton('Delete entry');
  await app.findText('Entry saved').waitFor({ state: 'hidden' });
  await app.waitForSheet();
  await captureState(page, 'journal-delete');
});

test('stored journal entry', async ({ app, page }) => {
  await app.openApp({ scenario: 'sample' });
  await app.pressTab('Journal');
  await app.pressButton(/The call with Dad/);
  await captureState(page, 'journal-entry');

  await app.pressButton('Close');
  await app.failNextOperation('read');
  await app.pressButton(/The call with Dad/);
  await app.findText('That didn’t load').waitFor();
  await captureState(page, 'journal-entry-failed');

  await app.suspendReads();
  await app.pressButton('Try again');
  await captureState(page, 'journal-entry-loading');
});
