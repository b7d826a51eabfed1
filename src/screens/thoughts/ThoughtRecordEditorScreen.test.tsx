import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  enterText,
  performSystemBack,
  pressButton,
  pressTab,
  settleApp,
  waitUntilIdle,
} from '../../../test/support';
import {
  DRAFT_RECORD,
  fillDraftFields,
  fillRequiredFields,
  openNewRecord,
  openThoughts,
  selectActiveDates,
  selectRecords,
} from '../../../test/support/thoughtRecordActions';

describe('saving', () => {
  test('replaces the editor with the detail screen on Complete', async () => {
    await openNewRecord();
    await fillRequiredFields();
    await pressButton('Complete');
    expect(screen.getByText('“He is on nights this week.”')).toBeVisible();

    await pressButton('Back');
    expect(screen.getByLabelText('Search your records')).toBeVisible();
  });

  test('does not count a draft for the streak', async () => {
    const app = await openNewRecord();
    await fillRequiredFields();
    await pressButton('Save as draft');

    expect(await selectActiveDates(app)).toEqual([]);
  });

  test('counts a draft on the day it is completed', async () => {
    const app = await openThoughts([
      { ...DRAFT_RECORD, createdAt: '2027-01-03T09:00:00.000Z' },
    ]);
    await pressButton(/pick it up/);
    await enterText('Balanced thought', 'It was three slides.');
    await pressButton('Complete');

    expect(await selectActiveDates(app)).toEqual(['2027-01-08']);
  });

  test('announces the first error', async () => {
    await openNewRecord();
    await fillDraftFields();
    await pressButton('Complete');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Emotions: Choose at least one emotion.'
    );
  });

  test('clears the errors as the fields are filled', async () => {
    await openNewRecord();
    await pressButton('Complete');
    await fillRequiredFields();

    expect(screen.queryAllByRole('alert')).toEqual([]);
  });

  test('rejects 25,000 characters and states the excess', async () => {
    const app = await openNewRecord();
    await fillDraftFields();
    await enterText('Evidence for', 'a'.repeat(25_000));
    await pressButton('Save as draft');

    expect(screen.getByText(/^5,000 characters over/)).toBeVisible();
    expect(await selectRecords(app)).toEqual([]);
  });

  test('writes once on a double tap', async () => {
    const { database } = await openNewRecord();
    await fillRequiredFields();
    const completeButton = screen.getByRole('button', { name: 'Complete' });
    fireEvent.press(completeButton);
    fireEvent.press(completeButton);
    await settleApp();

    expect(
      database.statements.filter(sql => /INTO thought_records/.test(sql))
    ).toHaveLength(1);
  });

  test('retries a failed write with the same input and status', async () => {
    const app = await openNewRecord();
    await fillRequiredFields();
    app.database.failOnce(/INTO thought_records/);
    await pressButton('Complete');
    await pressButton('Try again');

    expect(await selectRecords(app, 'status, situation')).toEqual([
      { status: 'complete', situation: 'Sam did not ring back.' },
    ]);
  });

  test('shows the crisis card after an immediate save', async () => {
    await openNewRecord();
    await fillRequiredFields();
    await enterText('Evidence for', 'They would be better off without me.');
    await pressButton('Complete');

    expect(screen.getByText('That sounds like a lot to carry')).toBeVisible();
  });
});

describe('autosave', () => {
  async function leaveUnsavedRecord() {
    await openNewRecord();
    await enterText('Situation', 'The last word');
    await performSystemBack();
  }

  test('resumes the last word after an immediate system back action', async () => {
    await leaveUnsavedRecord();
    await pressButton('New thought record');

    expect(screen.getByLabelText('Situation')).toHaveDisplayValue(
      'The last word'
    );
  });

  test('removes the unsaved item from the list after a discard', async () => {
    await leaveUnsavedRecord();
    await pressButton(/Unsaved/);
    await pressButton('Discard');
    await pressButton('Yes, discard');
    await pressButton('Close');

    expect(screen.queryByText('Unsaved')).toBeNull();
  });

  test('starts a new record from a distortion page', async () => {
    await leaveUnsavedRecord();
    await pressTab('Distortions');
    await pressButton(/Labelling/);
    await pressButton('Use in a thought record');

    expect(screen.getByLabelText('Situation')).toHaveDisplayValue('');
  });

  test('leaves no unsaved item after a save', async () => {
    await openNewRecord();
    await fillDraftFields();
    await waitUntilIdle();
    await enterText('Evidence for', 'Two days now.');
    await pressButton('Save as draft');
    await waitUntilIdle();

    expect(screen.queryByText('Unsaved')).toBeNull();
  });

  test('leaves no unsaved item after an empty form fails validation', async () => {
    await openNewRecord();
    await pressButton('Complete');
    await pressButton('Close');

    expect(screen.queryByText('Unsaved')).toBeNull();
  });
});

test('deletes a draft from its editor after confirmation', async () => {
  await openThoughts([DRAFT_RECORD]);
  await pressButton(/pick it up/);
  await pressButton('Delete record');
  await pressButton('Delete');

  expect(screen.getByText('Put a thought to the test')).toBeVisible();
});

test('shows a retry instead of an empty editor when the record fails to load', async () => {
  const app = await openThoughts([{ ...DRAFT_RECORD, situation: 'Stored' }]);
  app.database.failOnce(/FROM thought_records WHERE id/);
  await pressButton(/pick it up/);
  expect(screen.queryByLabelText('Situation')).toBeNull();

  await pressButton('Try again');
  expect(screen.getByLabelText('Situation')).toHaveDisplayValue('Stored');
});
