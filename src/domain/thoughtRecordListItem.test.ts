import { buildThoughtRecord } from '../../test/support/builders';
import { createEmptyForm } from './thoughtRecordForm';
import {
  createThoughtListItem,
  createUnsavedListItem,
} from './thoughtRecordListItem';

const RECORD = buildThoughtRecord({
  situation: 'Dan rewrote my slides.',
  automaticThought: 'Dan thinks I’m useless.',
  evidenceAgainst: 'He asked me to present it.',
  balancedThought: 'It was a small change.',
});

test.each([
  ['complete', 'It was a small change.'],
  ['draft', 'Dan rewrote my slides.'],
])('gives a %s record the unlabelled passage %j', (status, excerpt) => {
  const { passage } = createThoughtListItem({ ...RECORD, status });

  expect(passage).toEqual({ excerpt, fieldName: null });
});

test.each([
  ['rewrote', 'situation', 'Dan rewrote my slides.'],
  ['present', 'evidenceAgainst', 'He asked me to present it.'],
  ['angry', 'emotions', 'Angry'],
])('takes the passage for %j from %s', (word, fieldName, excerpt) => {
  const { passage } = createThoughtListItem(RECORD, [word]);

  expect(passage).toEqual({ excerpt, fieldName });
});

test('chooses the passage by the words that the thought lacks', () => {
  const { passage } = createThoughtListItem(RECORD, ['dan', 'present']);

  expect(passage.fieldName).toBe('evidenceAgainst');
});

test('shortens a long thought to an excerpt', () => {
  const record = { ...RECORD, automaticThought: 'a'.repeat(20_000) };

  expect(createThoughtListItem(record).thoughtExcerpt).toHaveLength(201);
});

test('takes the passage of an editor draft from its first non-blank field', () => {
  const form = { ...createEmptyForm(), evidenceFor: 'He frowned.' };

  expect(createUnsavedListItem({ form }).passage).toEqual({
    excerpt: 'He frowned.',
    fieldName: 'evidenceFor',
  });
});
