import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderApp } from '../support';
import {
  countRowsByTable,
  FIXTURE_TEXT,
  restoreText,
} from '../support/exportFiles';

test('Delete all: typing DELETE empties every table and returns to the disclaimer', async () => {
  const app = await renderApp();
  await restoreText(app.database, FIXTURE_TEXT);
  await pressButton('Settings');
  await pressButton('Delete all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete');

  const rowCounts = Object.values(await countRowsByTable(app.database));
  expect(Math.max(...rowCounts)).toBe(0);
  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});
