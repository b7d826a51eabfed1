import {
  buildJournalEntry,
  buildMoodEntry,
  buildSessionCompletion,
  buildThoughtRecord,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { countActivityByDate, listActivityDays } from './activityDays';

async function countWeekActivity(records) {
  const database = createTestDatabase();
  await database.insertRecords(records);
  const range = { startDate: '2027-01-04', endDate: '2027-01-08' };
  return database.runRead(connection => countActivityByDate(connection, range));
}

test('counts the records of each kind on a date', async () => {
  const countsByDate = await countWeekActivity({
    sessionCompletions: [buildSessionCompletion()],
    thoughtRecords: [buildThoughtRecord()],
    journalEntries: [buildJournalEntry()],
    moodEntries: [buildMoodEntry(), buildMoodEntry()],
  });

  expect(countsByDate).toEqual({
    '2027-01-08': { session: 1, thought: 1, journal: 1, mood: 2 },
  });
});

test('does not count a draft thought record', async () => {
  const thoughtRecords = [buildThoughtRecord({ status: 'draft' })];

  expect(await countWeekActivity({ thoughtRecords })).toEqual({});
});

test('counts only the dates of the range', async () => {
  const moodEntries = ['2027-01-03', '2027-01-04', '2027-01-09'].map(
    localDate => buildMoodEntry({ localDate })
  );

  expect(await countWeekActivity({ moodEntries })).toEqual({
    '2027-01-04': { mood: 1 },
  });
});

test('stores each kind of an activity day once', async () => {
  const database = createTestDatabase();
  await database.insertRecords({
    moodEntries: [buildMoodEntry(), buildMoodEntry()],
    journalEntries: [buildJournalEntry()],
  });

  expect(await database.runRead(listActivityDays)).toEqual([
    { date: '2027-01-08', kinds: ['journal', 'mood'] },
  ]);
});
