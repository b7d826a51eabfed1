import { screen } from '@testing-library/react-native';

import {
  buildThoughtRecord,
  enterText,
  pressButton,
  pressTab,
  renderApp,
  waitUntilIdle,
} from '../../../test/support';
import { openThoughts } from '../../../test/support/thoughtRecordActions';

async function searchRecords(query) {
  await enterText('Search your records', query);
  await waitUntilIdle();
}

test('lists a record with the change in its strongest emotion', async () => {
  const emotions = [
    { name: 'Hurt', before: 40, after: 30 },
    { name: 'Angry', before: 80, after: 35 },
  ];
  await openThoughts([{ emotions }]);

  expect(screen.getByText('Angry 80 → 35')).toBeVisible();
});

test('highlights a match in a field that the list does not normally show', async () => {
  await openThoughts([{ evidenceAgainst: 'He paid at the Café.' }]);
  await searchRecords('cafe');

  expect(screen.getByTestId('search-match')).toHaveTextContent('Café');
});

test('returns from the no-results state to the full list', async () => {
  await openThoughts([{ automaticThought: 'Nobody rates me.' }]);
  await searchRecords('zeppelin');
  await pressButton('Show everything');

  expect(screen.getByText('“Nobody rates me.”')).toBeVisible();
});

test('shows a retry, not the empty state, after a failed read', async () => {
  const app = await renderApp({
    records: { thoughtRecords: [buildThoughtRecord()] },
  });
  app.database.failOnce(/FROM thought_records/);
  await pressTab('Thoughts');
  expect(screen.queryByText('Put a thought to the test')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByText('“He thinks I’m useless.”')).toBeVisible();
});
