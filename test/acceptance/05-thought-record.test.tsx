import { screen } from '@testing-library/react-native';

import { pressButton } from '../support';
import {
  fillDraftFields,
  openNewRecord,
  selectRecords,
} from '../support/thoughtRecordActions';

async function completeWithDraftFieldsOnly() {
  const app = await openNewRecord();
  await fillDraftFields();
  await pressButton('Complete');
  return app;
}

test('Complete asks inline for an emotion and a balanced thought', async () => {
  const app = await completeWithDraftFieldsOnly();

  expect(screen.getByText('Choose at least one emotion.')).toBeVisible();
  expect(screen.getByText('Write a balanced thought.')).toBeVisible();
  expect(await selectRecords(app)).toEqual([]);
});

test('Save as draft succeeds after Complete was refused', async () => {
  const app = await completeWithDraftFieldsOnly();
  await pressButton('Save as draft');

  expect(screen.getByText('Draft · pick it up')).toBeVisible();
  expect(await selectRecords(app)).toEqual([{ status: 'draft' }]);
});
