import { buildThoughtRecord } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { getThoughtRecordPage } from './thoughtRecords';

async function createPageReader(records) {
  const database = createTestDatabase();
  await database.insertRecords({
    thoughtRecords: records.map(buildThoughtRecord),
  });
  return request =>
    database.runRead(connection =>
      getThoughtRecordPage(connection, { cursor: null, ...request })
    );
}

function getIds(page) {
  return page.items.map(item => item.id);
}

test.each([
  ['situation', 'At the café'],
  ['automaticThought', 'At the café'],
  ['evidenceFor', 'At the café'],
  ['evidenceAgainst', 'At the café'],
  ['balancedThought', 'At the café'],
  ['emotions', [{ name: 'Café nerves', before: 50, after: null }]],
])('finds a record by its %s', async (fieldName, value) => {
  const getPage = await createPageReader([
    { id: 'match', [fieldName]: value },
    { id: 'other' },
  ]);

  expect(getIds(await getPage({ searchWords: ['cafe'] }))).toEqual(['match']);
});

test('orders drafts among complete records, newest first', async () => {
  const getPage = await createPageReader([
    { id: 'oldest', localDate: '2027-01-02' },
    { id: 'newest', localDate: '2027-01-07' },
    {
      id: 'draft',
      status: 'draft',
      localDate: null,
      createdAt: '2027-01-05T09:00:00.000Z',
    },
  ]);

  expect(getIds(await getPage({}))).toEqual(['newest', 'draft', 'oldest']);
});

test('pages through records that share a timestamp, each once', async () => {
  const getPage = await createPageReader(Array(40).fill({}));
  const firstPage = await getPage({});
  const lastPage = await getPage({ cursor: firstPage.nextCursor });

  expect(new Set([...getIds(firstPage), ...getIds(lastPage)]).size).toBe(40);
  expect(lastPage.nextCursor).toBeNull();
});
