import {
  buildSessionCompletion,
  buildSessionDraft,
} from '../../../test/support/builders';
import { createTestDatabase } from '../../../test/support/testDatabase';
import {
  clearSessionAnswers,
  getCompletionPage,
  getLatestAnswers,
  getLatestCompletion,
  saveSessionCompletion,
} from './sessionCompletions';

async function createDatabaseWith(completions, sessionDrafts = []) {
  const database = createTestDatabase();
  await database.insertRecords({
    sessionCompletions: completions.map(buildSessionCompletion),
    sessionDrafts,
  });
  return database;
}

async function countRows(database) {
  const [counts] = await database.selectRows(
    `SELECT (SELECT count(*) FROM session_completions) AS completions,
       (SELECT count(*) FROM session_drafts) AS drafts,
       (SELECT count(*) FROM activity_days) AS days`
  );
  return counts;
}

describe('saveSessionCompletion', () => {
  const completion = buildSessionCompletion();

  function saveCompletion(database) {
    return database.runWrite(connection =>
      saveSessionCompletion(connection, completion)
    );
  }

  test('replaces the draft with a completion and an activity day', async () => {
    const database = await createDatabaseWith([], [buildSessionDraft()]);
    await saveCompletion(database);

    expect(await countRows(database)).toEqual({
      completions: 1,
      drafts: 0,
      days: 1,
    });
  });

  test('keeps the draft of another session', async () => {
    const database = await createDatabaseWith(
      [],
      [buildSessionDraft({ sessionId: 'anger-2' })]
    );
    await saveCompletion(database);

    expect((await countRows(database)).drafts).toBe(1);
  });

  test('stores a repeated id once', async () => {
    const database = await createDatabaseWith([]);
    await saveCompletion(database);
    await saveCompletion(database);

    expect((await countRows(database)).completions).toBe(1);
  });

  test.each([
    /INSERT INTO session_completions/,
    /DELETE FROM session_drafts/,
    /INSERT INTO activity_days/,
  ])('changes nothing when %s fails', async statement => {
    const database = await createDatabaseWith([], [buildSessionDraft()]);
    database.failOnce(statement);

    await expect(saveCompletion(database)).rejects.toThrow('Injected failure');
    expect(await countRows(database)).toEqual({
      completions: 0,
      drafts: 1,
      days: 0,
    });
  });
});

describe('clearSessionAnswers', () => {
  test('clears every completion of that session only', async () => {
    const database = await createDatabaseWith([
      { answers: { triggers: 'First' } },
      { answers: { triggers: 'Second' } },
      { sessionId: 'anger-2', answers: { line: 'Kept' } },
    ]);
    await database.runWrite(connection =>
      clearSessionAnswers(connection, 'anger-1')
    );

    expect(
      await database.selectRows(
        'SELECT answers FROM session_completions ORDER BY sessionId'
      )
    ).toEqual([
      { answers: '{}' },
      { answers: '{}' },
      { answers: '{"line":"Kept"}' },
    ]);
  });

  test('keeps the completion and its activity day', async () => {
    const database = await createDatabaseWith([
      { answers: { triggers: 'Text' } },
    ]);
    await database.runWrite(connection =>
      clearSessionAnswers(connection, 'anger-1')
    );

    expect(await countRows(database)).toEqual({
      completions: 1,
      drafts: 0,
      days: 1,
    });
  });
});

test('getLatestAnswers takes the newest answered completion of each requested session', async () => {
  const database = await createDatabaseWith([
    { localDate: '2027-01-01', answers: { triggers: 'Old' } },
    { localDate: '2027-01-02', answers: { triggers: 'New' } },
    { localDate: '2027-01-03', answers: {} },
    { sessionId: 'anger-3', answers: { story: 'Not requested' } },
  ]);

  expect(
    await database.runRead(connection =>
      getLatestAnswers(connection, ['anger-1', 'anger-2'])
    )
  ).toEqual({ 'anger-1': { triggers: 'New' } });
});

test('getLatestCompletion marks a second completion as a repeat', async () => {
  const database = await createDatabaseWith([
    { localDate: '2027-01-02', answers: { triggers: 'New' } },
    { localDate: '2027-01-01', answers: { triggers: 'Old' } },
  ]);

  expect(
    await database.runRead(connection =>
      getLatestCompletion(connection, 'anger-1')
    )
  ).toEqual({
    answers: { triggers: 'New' },
    isRepeat: true,
  });
});

test('getCompletionPage pages through completions with equal timestamps', async () => {
  const database = await createDatabaseWith(
    [...'abcdefghijkl'].map(id => ({ id }))
  );
  function readPage(cursor) {
    return database.runRead(connection =>
      getCompletionPage(connection, 'anger-1', cursor)
    );
  }
  const firstPage = await readPage(null);
  const lastPage = await readPage(firstPage.nextCursor);

  expect(firstPage.items.map(({ id }) => id).join('')).toBe('lkjihgfedc');
  expect(lastPage).toMatchObject({
    items: [{ id: 'b' }, { id: 'a' }],
    nextCursor: null,
  });
});
