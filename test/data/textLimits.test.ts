import * as v from 'valibot';

import { validJournalFormSchema } from '../../src/domain/journalEntry';
import { validMoodFormSchema } from '../../src/domain/moodEntry';
import { JOURNAL_FORM, MOOD_FORM } from './validForms';

test.each([
  [200, true],
  [201, false],
])('a journal title of %i code points is valid: %s', (length, isValid) => {
  const form = { ...JOURNAL_FORM, title: '🙂'.repeat(length) };

  expect(v.is(validJournalFormSchema, form)).toBe(isValid);
});

test.each([
  [40, true],
  [41, false],
])('a mood tag of %i code points is valid: %s', (length, isValid) => {
  const form = { ...MOOD_FORM, pendingTag: '🙂'.repeat(length) };

  expect(v.is(validMoodFormSchema, form)).toBe(isValid);
});
