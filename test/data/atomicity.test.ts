import { readdirSync } from 'node:fs';
import path from 'node:path';

import { parseExport } from '../../src/domain/restoreParser';
import { api } from '../../src/store/api';
import { buildAssessmentResult, buildJournalEntry } from '../support/builders';
import { FIXTURE_TEXT, readAllData, restoreText } from '../support/exportFiles';
import { createTestDatabase } from '../support/testDatabase';
import { createTestStore } from '../support/testStore';
import { JOURNAL_FORM, MOOD_FORM, THOUGHT_RECORD_FORM } from './validForms';

// Injects every endpoint, so that a new mutation cannot go untested.
const storeDirectory = path.dirname(require.resolve('../../src/store/api'));
for (const fileName of readdirSync(storeDirectory)) {
  if (fileName.endsWith('Api.ts'))
    jest.requireActual(path.join(storeDirectory, fileName));
}

const { content } = parseExport(FIXTURE_TEXT);

const ARGUMENTS_BY_MUTATION = {
  acceptDisclaimer: undefined,
  updateSettings: { activePathId: 'direction' },
  saveWidgetOpacity: 35,
  saveAssessmentResult: { recordId: 'new', form: buildAssessmentResult() },
  saveSessionDraft: { sessionId: 'anxiety-2', stepIndex: 2, answers: {} },
  finishSession: {
    id: 'new',
    sessionId: content.sessionDrafts[0].sessionId,
    answers: {},
  },
  clearSessionAnswers: content.sessionCompletions[0].sessionId,
  saveThoughtRecord: { recordId: 'new', form: THOUGHT_RECORD_FORM },
  deleteThoughtRecord: content.thoughtRecords[0].id,
  saveMoodEntry: { recordId: 'new', form: MOOD_FORM },
  deleteMoodEntry: content.moodEntries[0].id,
  saveJournalEntry: {
    recordId: content.journalEntries[0].id,
    form: JOURNAL_FORM,
  },
  deleteJournalEntry: content.journalEntries[0].id,
  saveEditorDraft: {
    editorType: 'journal',
    recordId: 'new',
    form: JOURNAL_FORM,
  },
  deleteEditorDraft: content.editorDrafts[0],
  saveFavouriteQuote: 365,
  deleteFavouriteQuote: content.favouriteQuotes[0].quoteId,
  savePracticeAnswers: [
    { id: 'new', itemId: 'fair-1', answerId: 'labelling', isCorrect: false },
  ],
  restoreData: {
    ...content,
    journalEntries: [buildJournalEntry({ localDate: '2026-05-01' })],
  },
  deleteStoredData: undefined,
};

const MUTATIONS_WITHOUT_WRITES = [
  'clearFlags',
  'exportData',
  'finishOnboarding',
  'requestNotificationPermission',
];

async function createFilledStore() {
  const { services, callEndpoint } = createTestStore();
  const { database } = services;
  await restoreText(database, FIXTURE_TEXT);
  const initialData = await readAllData(database);
  database.statements.length = 0;
  return { database, callEndpoint, initialData };
}

async function runWithoutFailure(name, argument) {
  const { database, callEndpoint } = await createFilledStore();
  await callEndpoint(name, argument);
  const statementCount = database.statements.lastIndexOf('COMMIT') + 1;
  return { statementCount, expectedData: await readAllData(database) };
}

test('lists every mutation of the store', () => {
  const mutationNames = Object.keys(api.endpoints).filter(
    name => 'useMutation' in api.endpoints[name]
  );

  expect(new Set(mutationNames)).toEqual(
    new Set([
      ...Object.keys(ARGUMENTS_BY_MUTATION),
      ...MUTATIONS_WITHOUT_WRITES,
    ])
  );
});

test.each(Object.entries(ARGUMENTS_BY_MUTATION))(
  '%s changes nothing if any one statement fails, and succeeds on retry',
  async (name, argument) => {
    const { statementCount, expectedData } = await runWithoutFailure(
      name,
      argument
    );
    expect(statementCount).toBeGreaterThanOrEqual(3);

    for (let position = 1; position <= statementCount; position += 1) {
      const { database, callEndpoint, initialData } = await createFilledStore();
      expect(expectedData).not.toEqual(initialData);
      database.failOnce(() => database.statements.length === position);

      await expect(callEndpoint(name, argument)).rejects.toMatchObject({
        message: expect.stringContaining('Injected failure'),
      });
      expect(await readAllData(database)).toEqual(initialData);

      await callEndpoint(name, argument);
      expect(await readAllData(database)).toEqual(expectedData);
    }
  }
);

test('an export excludes all of a write that starts while it reads', async () => {
  const database = createTestDatabase();
  const [exported] = await Promise.all([
    readAllData(database),
    database.insertRecords({ journalEntries: [buildJournalEntry()] }),
  ]);

  expect(exported).toMatchObject({ journalEntries: [], activityDays: [] });
});
