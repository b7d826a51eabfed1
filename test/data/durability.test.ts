import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createTestDatabase } from '../support/testDatabase';

const SYNCHRONOUS_FULL = 2;

test.each([
  ['secure_delete', 1],
  ['journal_mode', 'delete'],
  ['synchronous', SYNCHRONOUS_FULL],
])('opens a database file with %s = %s', async (pragmaName, expectedValue) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'footing-'));
  const database = createTestDatabase(path.join(directory, 'footing.db'));

  const rows = await database.runRead(connection =>
    connection.selectRows(`PRAGMA ${pragmaName}`)
  );
  database.closeConnection();
  rmSync(directory, { recursive: true });

  expect(rows).toEqual([{ [pragmaName]: expectedValue }]);
});
