import { emptyAllTables } from '../../src/database/emptyAllTables';
import '../../src/store/journalApi';
import '../../src/store/moodApi';
import '../../src/store/sessionsApi';
import '../../src/store/thoughtRecordsApi';
import { readAllData, restoreText } from '../support/exportFiles';
import { createTestStore } from '../support/testStore';
import { JOURNAL_FORM, MOOD_FORM, THOUGHT_RECORD_FORM } from './validForms';

const EARLIER_TIME = new Date('2026-03-01T12:00:00Z');

let database;
let callEndpoint;

beforeEach(() => {
  const testStore = createTestStore();
  database = testStore.services.database;
  callEndpoint = testStore.callEndpoint;
});

async function exportText() {
  return JSON.stringify(await readAllData(database));
}

async function restoreToEmptyDatabase() {
  const text = await exportText();
  await database.runWrite(emptyAllTables);
  await restoreText(database, text);
  return readAllData(database);
}

describe.each([
  ['journal', 'saveJournalEntry', 'journalEntries', JOURNAL_FORM, 'body'],
  ['mood', 'saveMoodEntry', 'moodEntries', MOOD_FORM, 'note'],
  [
    'thoughtRecord',
    'saveThoughtRecord',
    'thoughtRecords',
    THOUGHT_RECORD_FORM,
    'situation',
  ],
])('%s', (editorType, mutationName, collectionName, validForm, field) => {
  function saveRecord(text) {
    const form = { ...validForm, [field]: text };
    return callEndpoint(mutationName, { recordId: 'a', form });
  }

  function saveDraft(text) {
    const form = { ...validForm, [field]: text };
    return callEndpoint('saveEditorDraft', { editorType, recordId: 'a', form });
  }

  test.each(['1970-01-01', '2099-12-31'])(
    'restores a record saved on %s',
    async date => {
      jest.setSystemTime(new Date(date));
      await saveRecord('Saved');
      const restoredData = await restoreToEmptyDatabase();

      expect(restoredData[collectionName]).toMatchObject([{ localDate: date }]);
    }
  );

  test('an earlier export does not undo an edit made after the clock was set back', async () => {
    await saveRecord('Created');
    await saveRecord('Exported');
    const text = await exportText();
    jest.setSystemTime(EARLIER_TIME);
    await saveRecord('Latest');
    await restoreText(database, text);

    const storedData = await readAllData(database);
    expect(storedData[collectionName][0][field]).toBe('Latest');
  });

  test('restores a draft typed after the clock was set back', async () => {
    await saveRecord('Saved');
    jest.setSystemTime(EARLIER_TIME);
    await saveDraft('Unsaved');
    const { editorDrafts } = await restoreToEmptyDatabase();

    expect(editorDrafts[0].form[field]).toBe('Unsaved');
  });

  test('a draft with a clamped time does not replace the stored draft', async () => {
    await saveRecord('Saved');
    jest.setSystemTime(EARLIER_TIME);
    await saveDraft('Exported');
    const text = await exportText();
    await saveDraft('Latest');
    await restoreText(database, text);

    const { editorDrafts } = await readAllData(database);
    expect(editorDrafts[0].form[field]).toBe('Latest');
  });
});

test('restores the draft of a session repeated after the clock was set back', async () => {
  const sessionId = 'anger-1';
  await callEndpoint('finishSession', { id: 'a', sessionId, answers: {} });
  jest.setSystemTime(EARLIER_TIME);
  await callEndpoint('saveSessionDraft', {
    sessionId,
    stepIndex: 2,
    answers: {},
  });
  const { sessionDrafts } = await restoreToEmptyDatabase();

  expect(sessionDrafts).toMatchObject([{ stepIndex: 2 }]);
});
