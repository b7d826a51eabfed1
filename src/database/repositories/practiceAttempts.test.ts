import { createTestDatabase } from '../../../test/support/testDatabase';
import { getPracticeHistory } from './practiceAttempts';

const EARLIER = '2027-01-02T09:00:00.000Z';
const LATER = '2027-01-05T09:00:00.000Z';

async function readHistory(attempts) {
  const database = createTestDatabase();
  await database.insertRecords({
    practiceAttempts: attempts.map((attempt, index) => ({
      id: `attempt-${index}`,
      answerId: 'undistorted',
      isCorrect: true,
      ...attempt,
    })),
  });
  return database.runRead(getPracticeHistory);
}

test.each([true, false])(
  'takes isCorrect %s from the latest attempt at an item',
  async isCorrect => {
    const history = await readHistory([
      { itemId: 'fair-1', isCorrect, answeredAt: LATER },
      { itemId: 'fair-1', isCorrect: !isCorrect, answeredAt: EARLIER },
    ]);

    expect(history).toEqual([{ itemId: 'fair-1', isCorrect }]);
  }
);

test('lists the least recently attempted item first', async () => {
  const history = await readHistory([
    { itemId: 'fair-1', answeredAt: LATER },
    { itemId: 'fair-2', answeredAt: EARLIER },
  ]);

  expect(history.map(attempt => attempt.itemId)).toEqual(['fair-2', 'fair-1']);
});
