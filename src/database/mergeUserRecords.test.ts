import {
  buildAssessmentResult,
  buildJournalEntry,
  buildMoodEntry,
  buildSessionCompletion,
  buildThoughtRecord,
} from '../../test/support/builders';
import { readAllData } from '../../test/support/exportFiles';
import { createTestDatabase } from '../../test/support/testDatabase';

// The builders save their records at 09:00.
const EARLIER = '2027-01-08T08:00:00.000Z';
const SAVED_AT = '2027-01-08T09:00:00.000Z';
const LATER = '2027-01-08T10:00:00.000Z';

async function mergeRecords(storedRecords, incomingRecords) {
  const database = createTestDatabase();
  await database.insertRecords(storedRecords);
  await database.insertRecords(incomingRecords);
  return readAllData(database);
}

describe.each([
  ['journalEntries', buildJournalEntry, 'body'],
  ['thoughtRecords', buildThoughtRecord, 'situation'],
  ['moodEntries', buildMoodEntry, 'note'],
])('%s', (name, buildRecord, field) => {
  test.each([
    ['incoming', 'newer', LATER],
    ['stored', 'older', EARLIER],
    ['stored', 'equally old', SAVED_AT],
  ])(
    'keeps the %s record if the incoming one is %s',
    async (expected, _age, updatedAt) => {
      const merged = await mergeRecords(
        {
          [name]: [
            buildRecord({ id: 'a', [field]: 'stored', updatedAt: SAVED_AT }),
          ],
        },
        { [name]: [buildRecord({ id: 'a', [field]: 'incoming', updatedAt })] }
      );

      expect(merged[name].map(record => record[field])).toEqual([expected]);
    }
  );
});

test.each([
  [null, LATER, 5],
  [LATER, null, 1],
  [null, null, 1],
])(
  'merges check-ins updated at %s (stored) and %s to mood %d',
  async (storedAt, incomingAt, expected) => {
    const { moodEntries } = await mergeRecords(
      {
        moodEntries: [
          buildMoodEntry({ id: 'a', mood: 1, updatedAt: storedAt }),
        ],
      },
      {
        moodEntries: [
          buildMoodEntry({ id: 'a', mood: 5, updatedAt: incomingAt }),
        ],
      }
    );

    expect(moodEntries[0].mood).toBe(expected);
  }
);

test('keeps the cleared answers of a stored completion cleared', async () => {
  const completion = buildSessionCompletion({ answers: {} });
  const { sessionCompletions } = await mergeRecords(
    { sessionCompletions: [completion] },
    {
      sessionCompletions: [{ ...completion, answers: { triggers: 'Traffic' } }],
    }
  );

  expect(sessionCompletions[0].answers).toEqual({});
});

test('keeps a stored record that is not among the incoming ones', async () => {
  const { journalEntries } = await mergeRecords(
    { journalEntries: [buildJournalEntry({ id: 'a' })] },
    { journalEntries: [buildJournalEntry({ id: 'b' })] }
  );

  expect(journalEntries.map(entry => entry.id)).toEqual(['a', 'b']);
});

test('moves the activity day of a record replaced by one with another date', async () => {
  const { activityDays } = await mergeRecords(
    {
      thoughtRecords: [
        buildThoughtRecord({ id: 'a', localDate: '2027-01-06' }),
      ],
    },
    {
      thoughtRecords: [
        buildThoughtRecord({ id: 'a', localDate: '2027-01-07' }),
      ],
    }
  );

  expect(activityDays).toEqual([{ date: '2027-01-07', kinds: ['thought'] }]);
});

describe.each([
  ['journal', { journalEntries: [buildJournalEntry({ id: 'a' })] }],
  ['thoughtRecord', { thoughtRecords: [buildThoughtRecord({ id: 'a' })] }],
  ['mood', { moodEntries: [buildMoodEntry({ id: 'a' })] }],
  ['assessment', { assessmentResults: [buildAssessmentResult({ id: 'a' })] }],
])('an incoming %s draft', (editorType, storedRecords) => {
  const draft = { editorType, recordId: 'a', form: {} };

  test('is skipped if it is older than its record', async () => {
    const { editorDrafts } = await mergeRecords(storedRecords, {
      editorDrafts: [{ ...draft, updatedAt: EARLIER }],
    });

    expect(editorDrafts).toEqual([]);
  });

  test('is stored if it is newer than its record', async () => {
    const { editorDrafts } = await mergeRecords(storedRecords, {
      editorDrafts: [{ ...draft, updatedAt: LATER }],
    });

    expect(editorDrafts).toHaveLength(1);
  });
});

describe('an incoming session draft', () => {
  const draft = { sessionId: 'anger-1', stepIndex: 2, answers: {} };
  const sessionCompletions = [buildSessionCompletion({ sessionId: 'anger-1' })];

  test('is skipped if it is older than the session’s completion', async () => {
    const { sessionDrafts } = await mergeRecords(
      { sessionCompletions },
      { sessionDrafts: [{ ...draft, updatedAt: EARLIER }] }
    );

    expect(sessionDrafts).toEqual([]);
  });

  test('is stored if it is newer than the session’s completion', async () => {
    const { sessionDrafts } = await mergeRecords(
      { sessionCompletions },
      { sessionDrafts: [{ ...draft, updatedAt: LATER }] }
    );

    expect(sessionDrafts).toHaveLength(1);
  });

  test('does not replace a newer stored draft', async () => {
    const { sessionDrafts } = await mergeRecords(
      { sessionDrafts: [{ ...draft, stepIndex: 6, updatedAt: LATER }] },
      { sessionDrafts: [{ ...draft, updatedAt: EARLIER }] }
    );

    expect(sessionDrafts[0].stepIndex).toBe(6);
  });
});

test('keeps a stored draft that is older than the incoming record', async () => {
  const draft = { editorType: 'journal', recordId: 'a', form: {} };
  const { editorDrafts } = await mergeRecords(
    { editorDrafts: [{ ...draft, updatedAt: EARLIER }] },
    { journalEntries: [buildJournalEntry({ id: 'a' })] }
  );

  expect(editorDrafts).toHaveLength(1);
});
