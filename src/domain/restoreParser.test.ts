import { editFixture, FIXTURE_TEXT } from '../../test/support/exportFiles';
import { parseExport } from './restoreParser';

const FIXTURE = JSON.parse(FIXTURE_TEXT);

function reverseKeys(_key, value) {
  return value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
}

test.each([
  ['CRLF line endings', FIXTURE_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(FIXTURE, null, '\t')],
  ['no indentation', JSON.stringify(FIXTURE)],
  ['surrounding blank lines', `\n\n${FIXTURE_TEXT}\n\n`],
  ['reordered keys', JSON.stringify(FIXTURE, reverseKeys)],
  ['an unknown top-level key', editFixture(['device'], 'Pixel')],
  ['an unknown record key', editFixture(['moodEntries', 0, 'weather'], 'rain')],
  ['an omitted null', editFixture(['journalEntries', 1, 'title'], undefined)],
  ['no activity days', editFixture(['activityDays'], undefined)],
  ['a UTC offset', editFixture(['exportedAt'], '2027-01-08T20:40:00+02:00')],
  [
    'a __proto__ key in every object',
    FIXTURE_TEXT.replaceAll('{\n', '{"__proto__": {"title": "Inherited"},\n'),
  ],
])('reads the same content from a file with %s', (_description, text) => {
  const { activityDays, ...content } = FIXTURE;

  expect(parseExport(text)).toStrictEqual({ content });
});

test.each([
  ['no text', 'empty', ''],
  ['only whitespace', 'empty', ' \r\n'],
  ['a cut-off file', 'malformed', FIXTURE_TEXT.slice(0, 3_000)],
  ['trailing text', 'malformed', `${FIXTURE_TEXT} Sent from my phone`],
  ['a CSV file', 'notExport', 'date,mood\n2027-01-08,3'],
  ['a JSON array', 'notExport', '[{"mood": 3}]'],
  ['JSON without a version', 'notExport', '{"journalEntries": []}'],
  ['another app’s JSON', 'notExport', '{"schemaVersion": 4, "entries": []}'],
  ['version 2', 'newerVersion', editFixture(['schemaVersion'], 2)],
])('refuses %s as %s', (_description, cause, text) => {
  expect(parseExport(text)).toEqual({ refusal: { cause } });
});

test('names the record and the field of an invalid value', () => {
  const text = editFixture(['moodEntries', 1, 'mood'], 6);

  expect(parseExport(text).refusal).toEqual({
    cause: 'invalidValue',
    location: { collectionName: 'moodEntries', index: 1, date: '2027-01-07' },
    fieldName: 'mood',
    problem: 'invalid',
  });
});

test('names the enclosing field of a nested value', () => {
  const text = editFixture(['thoughtRecords', 0, 'emotions', 1, 'before'], 101);

  expect(parseExport(text).refusal.fieldName).toBe('emotions');
});

test('omits the date of a record whose date is invalid', () => {
  const text = editFixture(['moodEntries', 0, 'localDate'], '2027-02-30');

  expect(parseExport(text).refusal.location.date).toBeNull();
});

test.each([
  [['settings', 'reminderTime'], '25:00', 'settings', 'reminderTime'],
  [['widgetConfig', 'opacity'], 0, 'widgetConfig', 'opacity'],
  [['journalEntries'], undefined, 'journalEntries', null],
  [['schemaVersion'], '1', 'schemaVersion', null],
])('locates an invalid %j', (path, value, location, fieldName) => {
  expect(parseExport(editFixture(path, value)).refusal).toMatchObject({
    location,
    fieldName,
  });
});

test.each([
  ['an absent body', 'missing', 'body', undefined],
  ['a blank body', 'missing', 'body', ' \n'],
  ['a body of 20,001 characters', 'tooLong', 'body', 'a'.repeat(20_001)],
  ['a numeric body', 'invalid', 'body', 7],
  ['a time without a zone', 'invalid', 'createdAt', '2027-01-05T09:00:00'],
  ['a time in year 0', 'invalid', 'createdAt', '0000-01-01T00:00:00+01:00'],
  ['a date in year 1', 'invalid', 'localDate', '0001-01-01'],
])('classifies %s as %s', (_description, problem, fieldName, value) => {
  const text = editFixture(['journalEntries', 0, fieldName], value);

  expect(parseExport(text).refusal.problem).toBe(problem);
});

test.each([
  ['journalEntries', 'id'],
  ['favouriteQuotes', 'quoteId'],
  ['sessionDrafts', 'sessionId'],
  ['editorDrafts', 'recordId'],
])('refuses %s with a repeated %s', (collectionName, fieldName) => {
  const [record] = FIXTURE[collectionName];
  const text = editFixture([collectionName], [record, record]);

  expect(parseExport(text).refusal).toMatchObject({
    location: { collectionName, index: 1 },
    fieldName,
    problem: 'duplicate',
  });
});

test.each([
  [['editorDrafts', 3, 'form', 'body']],
  [['editorDrafts', 2, 'form', 'pendingTag']],
  [['editorDrafts', 1, 'form', 'situation']],
  [['sessionDrafts', 0, 'answers', 'exit-line']],
])('accepts over-long draft text at %j', path => {
  const text = editFixture(path, 'a'.repeat(25_000));

  expect(parseExport(text).refusal).toBeUndefined();
});
