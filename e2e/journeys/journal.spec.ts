import { checkAccessibility } from '../support/accessibility';
import { expect, test } from '../support/test';

test('writes, finds, edits and deletes a journal entry', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: 'empty' });
  await app.pressTab('Journal');
  await app.pressButton('Write your first entry');
  await app.enterText('Entry', 'Met Sam at the café. I can’t stop smiling.');
  await checkAccessibility(page, 'the journal editor');
  await app.pressButton('Save');
  await expect(app.findText('Entry saved')).toBeVisible();

  await app.restartApp();
  await app.pressTab('Journal');
  await app.findControl('searchbox', 'Search your journal').fill("can't cafe");
  await expect(page.getByTestId('search-match')).toHaveText(['café', 'can’t']);
  await checkAccessibility(page, 'the journal search results');

  await app.pressButton(/Met Sam/);
  await app.enterText('Title (optional)', 'Coffee');
  await app.pressButton('Save');
  await app.pressButton(/Coffee/);
  await app.pressButton('Delete entry');
  await app.waitForSheet();
  await app.pressButton('Delete');
  await expect(app.findText('Nothing matches')).toBeVisible();
});
