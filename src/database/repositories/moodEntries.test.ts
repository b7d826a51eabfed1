import { buildMoodEntry } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import {
  getMoodInsights,
  getMoodPage,
  listRecentMoodTags,
} from './moodEntries';

async function createDatabase(entries) {
  const database = createTestDatabase();
  await database.insertRecords({ moodEntries: entries.map(buildMoodEntry) });
  return database;
}

async function getWeekInsights(entries) {
  const database = await createDatabase(entries);
  return database.runRead(connection =>
    getMoodInsights(connection, { endDate: '2027-01-08', dayCount: 7 })
  );
}

test('selects the days of the range in ascending order', async () => {
  const { days } = await getWeekInsights([
    { localDate: '2027-01-09' },
    { localDate: '2027-01-08' },
    { localDate: '2027-01-02' },
    { localDate: '2027-01-01' },
  ]);

  expect(days.map(day => day.date)).toEqual(['2027-01-02', '2027-01-08']);
});

test('orders the entries of a day by time', async () => {
  const { days } = await getWeekInsights([
    { mood: 1, at: '2027-01-08T18:00:00.000Z' },
    { mood: 4, at: '2027-01-08T07:00:00.000Z' },
  ]);

  expect(days[0].entries.map(entry => entry.mood)).toEqual([4, 1]);
});

test('includes entries outside the range in totalEntryCount', async () => {
  const insights = await getWeekInsights([{ localDate: '2026-03-01' }, {}]);

  expect(insights.totalEntryCount).toBe(2);
});

test('counts the tags of the range only', async () => {
  const { tagCounts } = await getWeekInsights([
    { tags: ['Work'] },
    { tags: ['Work'] },
    { tags: ['Work', 'Sleep'], localDate: '2026-03-01' },
  ]);

  expect(tagCounts).toEqual([{ tag: 'Work', count: 2 }]);
});

test('lists each recent tag once, most recently used first', async () => {
  const database = await createDatabase([
    { tags: ['Guitar'], localDate: '2027-01-01' },
    { tags: ['Dog'], localDate: '2027-01-02' },
    { tags: ['Guitar'], localDate: '2027-01-03' },
  ]);

  expect(await database.runRead(listRecentMoodTags)).toEqual(['Guitar', 'Dog']);
});

test('puts the oldest entry on the last page', async () => {
  const database = await createDatabase([
    { note: 'Oldest', localDate: '2026-03-01' },
    ...Array(20).fill({}),
  ]);
  const lastPage = await database.runRead(async connection => {
    const { nextCursor } = await getMoodPage(connection, null);
    return getMoodPage(connection, nextCursor);
  });

  expect(lastPage).toMatchObject({
    items: [{ excerpt: 'Oldest' }],
    nextCursor: null,
  });
});
