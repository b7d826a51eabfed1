import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressTab } from '../../../test/support';
import {
  fillRequiredFields,
  openThoughts,
  selectActiveDates,
  selectRecords,
} from '../../../test/support/thoughtRecordActions';

async function openRecord(overrides = {}) {
  const app = await openThoughts([overrides]);
  await pressButton(/He thinks I’m useless/);
  return app;
}

async function deleteRecord() {
  await pressButton('Delete record');
  await pressButton('Delete');
}

test('gives each intensity bar a spoken summary', async () => {
  await openRecord({ emotions: [{ name: 'Angry', before: 80, after: 35 }] });

  expect(
    screen.getByLabelText('Angry, from 80 to 35 out of 100')
  ).toBeVisible();
});

test.each([
  [80, /^Nothing has shifted yet, and that’s common/],
  [90, /You haven’t done it wrong/],
])('explains a re-rating from 80 to %d', async (after, expectedNote) => {
  await openRecord({ emotions: [{ name: 'Angry', before: 80, after }] });

  expect(screen.getByText(expectedNote)).toBeVisible();
});

test('opens the page of a distortion from its chip', async () => {
  await openRecord({ distortionIds: ['labelling'] });
  await pressButton('Labelling');

  expect(screen.getByText('Use in a thought record')).toBeVisible();
});

test('shows the record on retry after a failed read', async () => {
  const app = await openThoughts([{ situation: 'Stored' }]);
  app.database.failOnce(/FROM thought_records WHERE id/);
  await pressButton(/He thinks I’m useless/);
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Stored' })).toBeVisible();
});

describe('editing', () => {
  test('does not offer to save a complete record as a draft', async () => {
    await openRecord();
    await pressButton('Edit record');

    expect(screen.queryByText('Save as draft')).toBeNull();
  });

  test('shows the saved change', async () => {
    await openRecord();
    await pressButton('Edit record');
    await enterText('Balanced thought', 'It was a small change.');
    await pressButton('Save');

    expect(screen.getByText('“It was a small change.”')).toBeVisible();
  });

  test('adds no second detail screen to the stack on save', async () => {
    await openRecord();
    await pressButton('Edit record');
    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByLabelText('Search your records')).toBeVisible();
  });
});

describe('deleting', () => {
  test('removes the record and its streak day', async () => {
    const app = await openRecord();
    await deleteRecord();

    expect(screen.getByText('Put a thought to the test')).toBeVisible();
    expect(await selectActiveDates(app)).toEqual([]);
  });

  test('removes the record on retry after a failed write', async () => {
    const app = await openRecord();
    app.database.failOnce(/DELETE FROM thought_records/);
    await deleteRecord();
    await pressButton('Try again');

    expect(await selectRecords(app)).toEqual([]);
  });

  test('in Los Angeles keeps the streak day of a record saved at 00:30 in Auckland', async () => {
    const app = await openThoughts([{ localDate: '2027-01-08' }], {
      now: '2027-01-09T00:30:00+13:00',
      timeZone: 'Pacific/Auckland',
    });
    await pressButton('New thought record');
    await fillRequiredFields();
    await pressButton('Complete');
    app.clock.timeZone = 'America/Los_Angeles';
    await app.restartApp();
    await pressTab('Thoughts');
    await pressButton(/He thinks I’m useless/);
    await deleteRecord();

    expect(await selectRecords(app, 'localDate')).toEqual([
      { localDate: '2027-01-09' },
    ]);
    expect(await selectActiveDates(app)).toEqual(['2027-01-09']);
  });
});
