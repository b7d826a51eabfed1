import { buildJournalEntry } from '../../test/support/builders';
import { openNodeConnection } from '../../test/support/nodeSqlite';
import { createTestDatabase } from '../../test/support/testDatabase';
import { createDatabase } from './database';
import {
  listJournalEntries,
  writeJournalEntries,
} from './repositories/journalEntries';

async function writeThenThrow(connection) {
  await writeJournalEntries(connection, [buildJournalEntry()], 'overwrite');
  throw new Error('Task failed');
}

test('keeps a concurrent read out of a transaction that rolls back', async () => {
  const database = createTestDatabase();
  const write = database.runWrite(writeThenThrow);
  const read = database.runRead(listJournalEntries);

  await expect(write).rejects.toThrow('Task failed');
  expect(await read).toEqual([]);
});

test('commits overlapping writes', async () => {
  const database = createTestDatabase();
  await Promise.all([
    database.insertRecords({ journalEntries: [buildJournalEntry()] }),
    database.insertRecords({ journalEntries: [buildJournalEntry()] }),
  ]);

  expect(await database.runRead(listJournalEntries)).toHaveLength(2);
});

test('opens one connection for all tasks', async () => {
  const openConnection = jest.fn(async () => openNodeConnection());
  const database = createDatabase(openConnection);
  await Promise.all([
    database.runRead(listJournalEntries),
    database.runRead(listJournalEntries),
  ]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('connects on the next task after a failed open', async () => {
  const openConnection = jest
    .fn(async () => openNodeConnection())
    .mockRejectedValueOnce(new Error('Open failed'));
  const database = createDatabase(openConnection);

  await expect(database.runRead(listJournalEntries)).rejects.toThrow(
    'Open failed'
  );
  expect(await database.runRead(listJournalEntries)).toEqual([]);
});

test('rolls back a failed migration', async () => {
  const database = createTestDatabase();
  database.failOnce(/user_version = 1/);

  await expect(database.runRead(listJournalEntries)).rejects.toThrow(
    'Injected'
  );
  expect(await database.selectRows('SELECT * FROM sqlite_schema')).toEqual([]);
});

test('refuses a database from a newer version without writing to it', async () => {
  const database = createTestDatabase();
  await database.selectRows('PRAGMA user_version = 99');

  await expect(database.runRead(listJournalEntries)).rejects.toThrow(
    'Unsupported user_version 99'
  );
  expect(database.statements).not.toContain('BEGIN IMMEDIATE');
});
