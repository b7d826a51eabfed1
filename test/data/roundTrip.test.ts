import fc from 'fast-check';

import { emptyAllTables } from '../../src/database/emptyAllTables';
import { serialiseExport } from '../../src/domain/exportSerialiser';
import { TODAY } from '../support/builders';
import { readAllData, restoreText } from '../support/exportFiles';
import { createTestDatabase } from '../support/testDatabase';
import { userRecordsArbitrary } from './recordArbitraries';

const PARAMETERS = { seed: 20270108, numRuns: 50 };

const database = createTestDatabase();

async function exportThenDeleteAll(records) {
  await database.runWrite(emptyAllTables);
  await database.insertRecords(records);
  const exportedData = await readAllData(database);
  await database.runWrite(emptyAllTables);
  return { exportedData, text: serialiseExport(exportedData, TODAY)[0].text };
}

test('export, delete all and restore returns every record and activity day', () =>
  fc.assert(
    fc.asyncProperty(userRecordsArbitrary, async records => {
      const { exportedData, text } = await exportThenDeleteAll(records);
      await restoreText(database, text);

      expect(await readAllData(database)).toEqual(exportedData);
    }),
    PARAMETERS
  ));

test('restored journal entries equal those that were written', () =>
  fc.assert(
    fc.asyncProperty(userRecordsArbitrary, async records => {
      const { text } = await exportThenDeleteAll(records);
      await restoreText(database, text);
      const { journalEntries } = await readAllData(database);

      expect(new Set(journalEntries)).toEqual(new Set(records.journalEntries));
    }),
    PARAMETERS
  ));

test('a second restore changes nothing', () =>
  fc.assert(
    fc.asyncProperty(userRecordsArbitrary, async records => {
      const { text } = await exportThenDeleteAll(records);
      await restoreText(database, text);
      const restoredData = await readAllData(database);
      await restoreText(database, text);

      expect(await readAllData(database)).toEqual(restoredData);
    }),
    PARAMETERS
  ));
