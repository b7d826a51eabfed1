import '../../src/store/editorDraftsApi';
import '../../src/store/journalApi';
import '../../src/store/moodApi';
import '../../src/store/thoughtRecordsApi';

import { findEditorDraft } from '../../src/database/repositories/editorDrafts';
import { createTestStore } from '../support/testStore';
import { JOURNAL_FORM, MOOD_FORM, THOUGHT_RECORD_FORM } from './validForms';

describe.each([
  ['JournalEntry', 'journal', JOURNAL_FORM],
  ['MoodEntry', 'mood', MOOD_FORM],
  ['ThoughtRecord', 'thoughtRecord', THOUGHT_RECORD_FORM],
])('%s', (kind, editorType, form) => {
  test.each([
    [`save${kind}`, { recordId: 'edited', form }],
    [`delete${kind}`, 'edited'],
  ])(
    '%s clears only the draft of its record',
    async (mutationName, argument) => {
      const { services, callEndpoint } = createTestStore();
      await callEndpoint(`save${kind}`, { recordId: 'edited', form });
      for (const recordId of ['edited', 'other']) {
        await callEndpoint('saveEditorDraft', { editorType, recordId, form });
      }
      await callEndpoint(mutationName, argument);

      expect(
        await services.database.selectRows('SELECT recordId FROM editor_drafts')
      ).toEqual([{ recordId: 'other' }]);
    }
  );

  test('resumesLatestDraft skips a later draft of a stored record', async () => {
    const { services, callEndpoint } = createTestStore();
    await callEndpoint(`save${kind}`, { recordId: 'edited', form });
    for (const recordId of ['older', 'newer', 'edited']) {
      jest.setSystemTime(Date.now() + 1_000);
      await callEndpoint('saveEditorDraft', { editorType, recordId, form });
    }
    const draft = await services.database.runRead(connection =>
      findEditorDraft(connection, editorType, { resumesLatestDraft: true })
    );

    expect(draft.recordId).toBe('newer');
  });
});
