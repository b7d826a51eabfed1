import { buildAssessmentResult } from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import { getAssessmentStatus, getResultComparison } from './assessmentResults';

async function createHistory() {
  const database = createTestDatabase();
  await database.insertRecords({
    assessmentResults: [
      { id: 'november', takenAt: '2026-11-01T09:00:00.000Z' },
      { id: 'december', takenAt: '2026-12-01T09:00:00.000Z' },
      { id: 'october', takenAt: '2026-10-01T09:00:00.000Z' },
    ].map(buildAssessmentResult),
  });
  return database;
}

async function readComparison(resultId) {
  const database = await createHistory();
  return database.runRead(connection =>
    getResultComparison(connection, resultId)
  );
}

test.each([
  ['december', 'november'],
  ['november', 'october'],
])('compares result %s with result %s', async (id, previousId) => {
  expect(await readComparison(id)).toMatchObject({
    result: { id },
    previousResult: { id: previousId },
  });
});

test('has no previous result for the first one', async () => {
  expect((await readComparison('october')).previousResult).toBeNull();
});

test('rejects an unknown result id', async () => {
  await expect(readComparison('unknown')).rejects.toThrow(
    'No assessment result has id unknown'
  );
});

test('reports the latest result in the status', async () => {
  const database = await createHistory();

  expect(await database.runRead(getAssessmentStatus)).toEqual({
    latestResult: {
      id: 'december',
      takenAt: '2026-12-01T09:00:00.000Z',
      recommendedPathId: 'anger',
    },
    hasDraft: false,
  });
});
