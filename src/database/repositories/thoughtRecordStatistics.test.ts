import { buildThoughtRecord } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { getThoughtRecordStatistics } from './thoughtRecordStatistics';

const DROP_OF_40 = { name: 'Angry', before: 80, after: 40 };
const RISE_OF_10 = { name: 'Sad', before: 20, after: 30 };
const NOT_RERATED = { name: 'Hurt', before: 90, after: null };

async function getStatistics(records) {
  const database = createTestDatabase();
  await database.insertRecords({
    thoughtRecords: records.map(buildThoughtRecord),
  });
  return database.runRead(getThoughtRecordStatistics);
}

test('counts complete records and drafts separately', async () => {
  const statistics = await getStatistics([{}, {}, { status: 'draft' }]);

  expect(statistics).toMatchObject({ completeCount: 2, draftCount: 1 });
});

test.each([
  [
    'averages the change of every emotion',
    [{ emotions: [DROP_OF_40, RISE_OF_10] }],
    -15,
  ],
  [
    'skips an emotion that was not re-rated',
    [{ emotions: [DROP_OF_40, NOT_RERATED] }],
    -40,
  ],
  ['skips drafts', [{ status: 'draft', emotions: [DROP_OF_40] }], null],
  ['is null without records', [], null],
])('meanIntensityChange %s', async (_name, records, change) => {
  expect((await getStatistics(records)).meanIntensityChange).toBe(change);
});
