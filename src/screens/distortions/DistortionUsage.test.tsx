import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildThoughtRecord,
  pressButton,
  renderApp,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import { openDistortion } from '../../../test/support/distortionActions';

function renderWithRecords(records) {
  const thoughtRecords = records.map(record =>
    buildThoughtRecord({ distortionIds: ['labelling'], ...record })
  );
  return renderApp({ records: { thoughtRecords } });
}

async function openLabelling(records) {
  await renderWithRecords(records);
  await openDistortion('Labelling');
}

async function deleteRecord(balancedThought) {
  await pressButton(`“${balancedThought}”`);
  await pressButton('Delete record');
  await pressButton('Delete');
  await waitUntilIdle();
}

test.each([
  ['Not in your records so far', []],
  ['In your only record', [{}]],
  ['In 2 of your 3 records', [{}, {}, { distortionIds: [] }]],
])('shows "%s"', async (expectedText, records) => {
  await openLabelling(records);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('opens the record of a balanced thought', async () => {
  await openLabelling([
    { automaticThought: 'I’m a fraud.', balancedThought: 'I made one slip.' },
  ]);
  await pressButton('“I made one slip.”');

  expect(screen.getByText('“I’m a fraud.”')).toBeVisible();
});

test('updates the count after a record is deleted', async () => {
  await openLabelling([{ balancedThought: 'I made one slip.' }]);
  await deleteRecord('I made one slip.');

  expect(screen.getByText('Not in your records so far')).toBeVisible();
});

test('shows a retry, not the empty state, after a failed read', async () => {
  const app = await renderWithRecords([{}]);
  app.database.failOnce(/SELECT sortKey, id, balancedThought/);
  await openDistortion('Labelling');
  expect(screen.queryByText('Not in your records so far')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByText('In your only record')).toBeVisible();
});

test('shows two balanced thoughts on the page and all in the list', async () => {
  await openLabelling([{}, {}, {}]);
  expect(screen.getAllByText('Your balanced thought · Today')).toHaveLength(2);

  await pressButton('See all your balanced thoughts');
  expect(screen.getAllByText('Your balanced thought · Today')).toHaveLength(3);
});

test('loads the next page at the end of the list', async () => {
  await openLabelling(Array(25).fill({}));
  await pressButton('See all your balanced thoughts');
  fireEvent(screen.getByTestId('paged-list'), 'endReached');
  await settleApp();

  expect(screen.getByTestId('paged-list').props.data).toHaveLength(25);
});

test('shows the empty list after its last record is deleted', async () => {
  const thoughts = ['First', 'Second', 'Third'];
  await openLabelling(thoughts.map(balancedThought => ({ balancedThought })));
  await pressButton('See all your balanced thoughts');
  for (const thought of thoughts) await deleteRecord(thought);

  expect(screen.getByText('None here yet')).toBeVisible();
});
