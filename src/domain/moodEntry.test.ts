import { buildMoodEntry } from './moodEntry';

const FORM = { mood: 3, tags: [], pendingTag: '', note: '' };
const MONDAY = {
  timestamp: '2027-01-04T09:00:00.000Z',
  localDate: '2027-01-04',
};
const FRIDAY = {
  timestamp: '2027-01-08T18:40:00.000Z',
  localDate: '2027-01-08',
};

function buildNewEntry(values) {
  return buildMoodEntry('id', { ...FORM, ...values }, null, MONDAY);
}

test('leaves updatedAt unset on a new entry', () => {
  expect(buildNewEntry({}).updatedAt).toBeNull();
});

test('sets updatedAt and keeps at and localDate on an edit', () => {
  expect(buildMoodEntry('id', FORM, buildNewEntry({}), FRIDAY)).toMatchObject({
    at: '2027-01-04T09:00:00.000Z',
    localDate: '2027-01-04',
    updatedAt: '2027-01-08T18:40:00.000Z',
  });
});

test('includes a tag that was typed but not added', () => {
  const entry = buildNewEntry({ tags: ['Work'], pendingTag: ' Guitar ' });

  expect(entry.tags).toEqual(['Work', 'Guitar']);
});

test('drops a tag that differs only in case and surrounding spaces', () => {
  const entry = buildNewEntry({ tags: ['Work'], pendingTag: ' WORK ' });

  expect(entry.tags).toEqual(['Work']);
});

test('stores a note of whitespace as null', () => {
  expect(buildNewEntry({ note: ' \n ' }).note).toBeNull();
});
