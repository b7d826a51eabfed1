import { buildThoughtRecord } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { getBalancedThoughtPage, getDistortionCounts } from './distortionUsage';

const LABELLING = { distortionIds: ['labelling'] };
const DRAFT = { status: 'draft', localDate: null };

async function createRepository(records) {
  const database = createTestDatabase();
  await database.insertRecords({
    thoughtRecords: records.map(buildThoughtRecord),
  });
  return {
    getCounts: () => database.runRead(getDistortionCounts),
    getPage: (cursor = null) =>
      database.runRead(connection =>
        getBalancedThoughtPage(connection, 'labelling', { cursor })
      ),
  };
}

describe('getDistortionCounts', () => {
  test('returns zeros without records', async () => {
    const { getCounts } = await createRepository([]);

    expect(await getCounts()).toMatchObject({
      recordCount: 0,
      countsById: { labelling: 0 },
    });
  });

  test('counts a record under each of its distortions', async () => {
    const { getCounts } = await createRepository([
      { distortionIds: ['labelling', 'mental-filter'] },
      { distortionIds: ['labelling'] },
      { distortionIds: [] },
    ]);

    expect(await getCounts()).toMatchObject({
      recordCount: 3,
      countsById: { labelling: 2, 'mental-filter': 1, personalisation: 0 },
    });
  });

  test('counts a draft record', async () => {
    const { getCounts } = await createRepository([{ ...LABELLING, ...DRAFT }]);

    expect((await getCounts()).countsById.labelling).toBe(1);
  });

  test('counts a record once if it repeats an id', async () => {
    const { getCounts } = await createRepository([
      { distortionIds: ['labelling', 'labelling'] },
    ]);

    expect((await getCounts()).countsById.labelling).toBe(1);
  });
});

describe('getBalancedThoughtPage', () => {
  test('returns the newest first', async () => {
    const { getPage } = await createRepository([
      { ...LABELLING, balancedThought: 'Older', localDate: '2027-01-02' },
      { ...LABELLING, balancedThought: 'Newer', localDate: '2027-01-05' },
    ]);

    expect((await getPage()).items).toMatchObject([
      { excerpt: 'Newer', localDate: '2027-01-05' },
      { excerpt: 'Older', localDate: '2027-01-02' },
    ]);
  });

  test.each([
    ['a record of another distortion', { distortionIds: ['mental-filter'] }],
    ['a draft', { ...LABELLING, ...DRAFT }],
  ])('leaves out %s', async (_description, record) => {
    const { getPage } = await createRepository([record]);

    expect((await getPage()).items).toEqual([]);
  });

  test('shortens a long balanced thought', async () => {
    const { getPage } = await createRepository([
      { ...LABELLING, balancedThought: 'a'.repeat(20_000) },
    ]);

    expect((await getPage()).items[0].excerpt).toBe(`${'a'.repeat(200)}…`);
  });

  test('pages through every record once', async () => {
    const { getPage } = await createRepository(Array(25).fill(LABELLING));
    const firstPage = await getPage();
    const lastPage = await getPage(firstPage.nextCursor);
    const ids = [...firstPage.items, ...lastPage.items].map(item => item.id);

    expect(new Set(ids).size).toBe(25);
    expect(lastPage.nextCursor).toBeNull();
  });
});
