import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { emptyAllTables } from '../../src/database/emptyAllTables';
import { deleteEntry, saveEntry } from '../../src/database/entryOperations';
import { writeJournalEntries } from '../../src/database/repositories/journalEntries';
import {
  buildJournalEntry,
  buildMoodEntry,
  buildSessionCompletion,
  buildThoughtRecord,
} from '../support/builders';
import { createTestDatabase } from '../support/testDatabase';

const SECRET = 'Zoë’s Secret';
const NORMALISED_SECRET = "zoe's secret";

let directory;
let database;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'footing-'));
  database = createTestDatabase(path.join(directory, 'footing.db'));
});

afterEach(() => {
  database.closeConnection();
  rmSync(directory, { recursive: true });
});

/** Searches the database file and any journal file beside it. */
function findSecretsOnDisk() {
  const bytes = Buffer.concat(
    readdirSync(directory).map(name => readFileSync(path.join(directory, name)))
  );
  return [SECRET, NORMALISED_SECRET].filter(text => bytes.includes(text));
}

/** Returns 201 records, with `text` in `field` of the middle one, whose id is `target`. */
function buildManyRecords(buildRecord, field, text) {
  return Array.from({ length: 201 }, (_, index) =>
    buildRecord(index === 100 ? { id: 'target', [field]: text } : {})
  );
}

describe.each([
  ['within one page', SECRET],
  ['across overflow pages', `${SECRET} `.repeat(1_500)],
])('text stored %s', (_description, text) => {
  const journalEntries = buildManyRecords(buildJournalEntry, 'body', text);
  const thoughtRecords = buildManyRecords(
    buildThoughtRecord,
    'situation',
    text
  );
  const moodEntries = buildManyRecords(buildMoodEntry, 'note', text);
  const editorDrafts = [
    {
      editorType: 'journal',
      recordId: 'target',
      updatedAt: '2027-01-08T10:00:00.000Z',
      form: { title: '', body: text, prompt: null },
    },
  ];

  test('is on disk in both forms while its entry exists', async () => {
    await database.insertRecords({ journalEntries });

    expect(findSecretsOnDisk()).toEqual([SECRET, NORMALISED_SECRET]);
  });

  test('is not on disk after delete all', async () => {
    await database.insertRecords({
      journalEntries,
      thoughtRecords,
      moodEntries,
      editorDrafts,
      sessionCompletions: [
        buildSessionCompletion({ answers: { triggers: text } }),
      ],
    });
    await database.runWrite(emptyAllTables);

    expect(findSecretsOnDisk()).toEqual([]);
  });

  test.each([
    ['journal', { journalEntries, editorDrafts }],
    ['thoughtRecord', { thoughtRecords }],
    ['mood', { moodEntries }],
  ])(
    'is not on disk after deleting one %s entry among many',
    async (editorType, records) => {
      await database.insertRecords(records);
      await database.runWrite(connection =>
        deleteEntry(connection, editorType, 'target')
      );

      expect(findSecretsOnDisk()).toEqual([]);
    }
  );

  test('is not on disk after an edit removes it', async () => {
    await database.insertRecords({ journalEntries, editorDrafts });
    const editedEntry = buildJournalEntry({ id: 'target', body: 'Edited.' });
    await database.runWrite(connection =>
      saveEntry(connection, 'journal', editedEntry, writeJournalEntries)
    );

    expect(findSecretsOnDisk()).toEqual([]);
  });
});
