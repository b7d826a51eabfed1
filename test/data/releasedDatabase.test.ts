import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FIXTURE_TEXT, readAllData } from '../support/exportFiles';
import { createTestDatabase } from '../support/testDatabase';

test('opens the frozen version 1 database with every record of the frozen export', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'footing-'));
  const filePath = path.join(directory, 'footing.db');
  copyFileSync(require.resolve('../fixtures/database-v1.db'), filePath);
  const database = createTestDatabase(filePath);

  const data = await readAllData(database);
  database.closeConnection();
  rmSync(directory, { recursive: true });

  expect(data).toMatchObject({
    ...JSON.parse(FIXTURE_TEXT),
    exportedAt: data.exportedAt,
  });
});
