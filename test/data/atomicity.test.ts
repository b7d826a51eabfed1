import { emptyAllTables } from '../../src/database/emptyAllTables';
import { buildJournalEntry } from '../support/builders';
import { FIXTURE_TEXT, readAllData, restoreText } from '../support/exportFiles';
import { createTestDatabase } from '../support/testDatabase';

const insertEntry = database =>
  database.insertRecords({ journalEntries: [buildJournalEntry()] });
const restoreFixture = database => restoreText(database, FIXTURE_TEXT);
const deleteAll = database => database.write(emptyAllTables);

async function countStatements(seedDatabase, runOperation) {
  const database = createTestDatabase();
  await seedDatabase(database);
  const seedStatementCount = database.statements.length;
  await runOperation(database);
  return database.statements.length - seedStatementCount;
}

test.each([
  ['a restore', insertEntry, restoreFixture],
  ['delete all', restoreFixture, deleteAll],
])(
  '%s changes nothing if any one statement fails',
  async (_name, seedDatabase, runOperation) => {
    const statementCount = await countStatements(seedDatabase, runOperation);
    const database = createTestDatabase();
    await seedDatabase(database);
    const initialData = await readAllData(database);

    for (let position = 1; position <= statementCount; position += 1) {
      const failingPosition = database.statements.length + position;
      database.failOnce(() => database.statements.length === failingPosition);

      await expect(runOperation(database)).rejects.toThrow('Injected failure');
      expect(await readAllData(database)).toEqual(initialData);
    }
  }
);

test('an export excludes all of a write that starts while it reads', async () => {
  const database = createTestDatabase();
  const [exported] = await Promise.all([
    readAllData(database),
    insertEntry(database),
  ]);

  expect(exported).toMatchObject({ journalEntries: [], activityDays: [] });
});
