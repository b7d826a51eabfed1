import {
  deleteEntry,
  loadEditorState,
  saveEntry,
} from '../database/entryOperations';
import { listEditorDrafts } from '../database/repositories/editorDrafts';
import {
  getJournalEntry,
  getJournalPage,
  writeJournalEntries,
} from '../database/repositories/journalEntries';
import type {
  EditorDraftOf,
  EditorRequest,
  EditorState,
  EditorSubmission,
} from '../domain/editorDraft';
import {
  buildJournalEntry,
  type JournalEntry,
  type JournalForm,
  type JournalListItem,
} from '../domain/journalEntry';
import type { Page } from '../domain/page';
import { api } from './api';
import { getDraftTag } from './editorDraftsApi';
import { createReadFn, createWriteFn, CURSOR_PAGING } from './queryFn';

const WRITE_TAGS = ['Journal', 'Activity', getDraftTag('journal')] as const;

export const journalApi = api.injectEndpoints({
  endpoints: build => ({
    searchJournal: build.infiniteQuery<
      Page<JournalListItem>,
      string[],
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createReadFn((connection, { queryArg, pageParam }) =>
        getJournalPage(connection, { searchWords: queryArg, cursor: pageParam })
      ),
      providesTags: ['Journal'],
    }),
    listJournalDrafts: build.query<EditorDraftOf<'journal'>[], void>({
      queryFn: createReadFn(connection =>
        listEditorDrafts(connection, 'journal')
      ),
      providesTags: [getDraftTag('journal')],
    }),
    loadJournalEditor: build.query<
      EditorState<JournalEntry, JournalForm>,
      EditorRequest
    >({
      queryFn: createReadFn((connection, request) =>
        loadEditorState(connection, 'journal', request, getJournalEntry)
      ),
      keepUnusedDataFor: 0,
    }),
    saveJournalEntry: build.mutation<
      JournalEntry,
      EditorSubmission<JournalForm>
    >({
      queryFn: createWriteFn(async (connection, submission, saveTime) => {
        const { recordId, form } = submission;
        const storedEntry = await getJournalEntry(connection, recordId);
        const entry = buildJournalEntry(recordId, form, storedEntry, saveTime);
        return saveEntry(connection, 'journal', entry, writeJournalEntries);
      }),
      invalidatesTags: WRITE_TAGS,
    }),
    deleteJournalEntry: build.mutation<void, string>({
      queryFn: createWriteFn((connection, id) =>
        deleteEntry(connection, 'journal', id)
      ),
      invalidatesTags: WRITE_TAGS,
    }),
  }),
});

export const {
  useSearchJournalInfiniteQuery,
  useListJournalDraftsQuery,
  useLoadJournalEditorQuery,
  useSaveJournalEntryMutation,
  useDeleteJournalEntryMutation,
} = journalApi;
