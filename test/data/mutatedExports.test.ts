import fc from 'fast-check';

import { emptyAllTables } from '../../src/database/emptyAllTables';
import { COLLECTION_NAMES } from '../../src/domain/userRecords';
import {
  editFixture,
  FIXTURE_TEXT,
  readAllData,
  restoreText,
} from '../support/exportFiles';
import { createTestDatabase } from '../support/testDatabase';

const PARAMETERS = { seed: 20270108, numRuns: 400 };

function listPaths(node) {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map(path => [key, ...path]),
  ]);
}

const path = fc.constantFrom(...listPaths(JSON.parse(FIXTURE_TEXT)));
const offset = fc.noBias(fc.nat(FIXTURE_TEXT.length - 1));
const value = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    'a\0b',
    'a'.repeat(20_001),
    '2027-02-30',
    '2027-01-01T00:00:00Z',
    3,
    1e21
  )
);

const MUTATIONS = {
  'a replaced value': fc.tuple(path, value).map(edit => editFixture(...edit)),
  'a removed key': path.map(keys => editFixture(keys, undefined)),
  'a missing end': offset.map(end => FIXTURE_TEXT.slice(0, end)),
  'overwritten characters': fc
    .tuple(offset, fc.string({ minLength: 1, maxLength: 3 }))
    .map(
      ([start, text]) =>
        FIXTURE_TEXT.slice(0, start) +
        text +
        FIXTURE_TEXT.slice(start + text.length)
    ),
};

// A mutated time can make a draft older than its record, which a restore skips.
const RECORD_COLLECTIONS = COLLECTION_NAMES.filter(
  name => !name.endsWith('Drafts')
);

test.each(Object.entries(MUTATIONS))(
  'a file with %s is restored whole or refused with nothing changed',
  async (_description, mutatedText) => {
    const database = createTestDatabase();
    const initialData = await readAllData(database);

    await fc.assert(
      fc.asyncProperty(mutatedText, async text => {
        await database.runWrite(emptyAllTables);
        const { content, refusal } = await restoreText(database, text);
        const storedData = await readAllData(database);

        if (refusal) {
          expect(storedData).toEqual(initialData);
          return;
        }
        for (const name of RECORD_COLLECTIONS) {
          expect(storedData[name]).toHaveLength(JSON.parse(text)[name].length);
          expect(new Set(storedData[name])).toEqual(new Set(content[name]));
        }
      }),
      PARAMETERS
    );
  }
);
