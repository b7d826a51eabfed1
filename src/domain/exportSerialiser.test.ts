import { buildJournalEntry } from '../../test/support/builders';
import { FIXTURE_TEXT } from '../../test/support/exportFiles';
import { serialiseExport } from './exportSerialiser';
import { parseExport } from './restoreParser';

const FIXTURE = JSON.parse(FIXTURE_TEXT);

// The bodies total 20,000 Bengali characters, which take 60,000 bytes.
const LARGE_EXPORT = {
  ...FIXTURE,
  journalEntries: ['a', 'b', 'c', 'd', 'e'].map(id =>
    buildJournalEntry({ id, body: 'আ'.repeat(4_000) })
  ),
};

test('names a single file after the local date', () => {
  const files = serialiseExport(FIXTURE, '2027-01-09');

  expect(files.map(file => file.fileName)).toEqual([
    'footing-export-2027-01-09.json',
  ]);
});

test('splits an export whose byte count exceeds the limit', () => {
  const files = serialiseExport(LARGE_EXPORT, '2027-01-08', 50_000);

  expect(files.map(file => file.fileName)).toEqual([
    'footing-export-2027-01-08-part-1-of-2.json',
    'footing-export-2027-01-08-part-2-of-2.json',
  ]);
});

test('puts each record of a split export in one valid file', () => {
  const files = serialiseExport(LARGE_EXPORT, '2027-01-08', 50_000);
  const idsByFile = files.map(({ text }) =>
    parseExport(text).content.journalEntries.map(entry => entry.id)
  );

  expect(idsByFile).toEqual([
    ['a', 'b', 'c'],
    ['d', 'e'],
  ]);
});

test('throws if a single record exceeds the limit', () => {
  expect(() => serialiseExport(LARGE_EXPORT, '2027-01-08', 10_000)).toThrow(
    'Cannot split an export'
  );
});
