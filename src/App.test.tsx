import { screen } from '@testing-library/react-native';

import { pressButton, pressTab, renderApp } from '../test/support';
import { createTestDatabase } from '../test/support/testDatabase';
import * as promptCatalogue from './content/journalPromptCatalogue';

test('starts on retry after the database fails to open', async () => {
  const database = createTestDatabase();
  database.failOnce(/PRAGMA/);
  await renderApp({ services: { database } });
  expect(screen.getByText('Footing couldn’t open your data')).toBeVisible();

  await pressButton('Try again');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('asks for an update when the database is from a newer version', async () => {
  const database = createTestDatabase();
  await database.selectRows('PRAGMA user_version = 99');
  await renderApp({ services: { database } });

  expect(screen.getByText('Update Footing to continue')).toBeVisible();
});

test('returns to Home on retry after a render error', async () => {
  console.error.mockImplementation(() => undefined);
  jest
    .spyOn(promptCatalogue, 'getDailyJournalPrompt')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  await renderApp();
  await pressTab('Journal');
  expect(screen.getByText('Something went wrong')).toBeVisible();

  await pressButton('Try again');
  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});
