import { readFileSync } from 'node:fs';

import { readExportDocument } from '../../src/database/readExportDocument';
import { restoreExport } from '../../src/database/restoreExport';
import { parseExport } from '../../src/domain/restoreParser';

/** A frozen export with every collection filled. Every later release must restore it. */
export const FIXTURE_TEXT = readFileSync(
  require.resolve('../fixtures/export-v1.json'),
  'utf8'
);

const TIMESTAMP = '2027-01-08T18:40:00.000Z';

/** Returns the fixture with the value at `path` replaced. `undefined` removes its key. */
export function editFixture(path, value) {
  const json = JSON.parse(FIXTURE_TEXT);
  const parent = path.slice(0, -1).reduce((node, key) => node[key], json);
  parent[path.at(-1)] = value;
  return JSON.stringify(json);
}

/** `content` is text or a Buffer. */
export function buildPickedFile(content, overrides = {}) {
  const bytes = Buffer.from(content);
  return {
    name: 'footing-export-2027-01-08.json',
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(async () => undefined),
    ...overrides,
  };
}

export function readAllData(database) {
  return database.runRead(connection =>
    readExportDocument(connection, TIMESTAMP)
  );
}

/** Restores `text` unless it is refused, and returns the parser's result. */
export async function restoreText(database, text) {
  const result = parseExport(text);
  if (result.content) {
    await database.runWrite(connection =>
      restoreExport(connection, result.content, TIMESTAMP)
    );
  }
  return result;
}

/** Returns the row count of every table, keyed by table name. */
export async function countRowsByTable(database) {
  const tables = await database.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'"
  );
  const rowCounts = {};
  for (const { name } of tables) {
    const rows = await database.selectRows(`SELECT 1 FROM ${name}`);
    rowCounts[name] = rows.length;
  }
  return rowCounts;
}
