import {
  deleteEntry,
  loadEditorState,
  saveEntry,
} from '../database/entryOperations';
import { listEditorDrafts } from '../database/repositories/editorDrafts';
import {
  getThoughtRecord,
  getThoughtRecordPage,
  writeThoughtRecords,
} from '../database/repositories/thoughtRecords';
import type {
  EditorDraftOf,
  EditorRequest,
  EditorState,
  EditorSubmission,
} from '../domain/editorDraft';
import type { Page } from '../domain/page';
import type {
  ThoughtRecord,
  ThoughtRecordForm,
  ThoughtRecordSubmission,
} from '../domain/thoughtRecord';
import { buildThoughtRecord } from '../domain/thoughtRecordForm';
import type { ThoughtListItem } from '../domain/thoughtRecordListItem';
import { api } from './api';
import { getDraftTag } from './editorDraftsApi';
import { createReadFn, createWriteFn, CURSOR_PAGING } from './queryFn';

const DRAFT_TAG = getDraftTag('thoughtRecord');
const WRITE_TAGS = ['ThoughtRecord', 'Activity', DRAFT_TAG] as const;

const thoughtRecordsApi = api.injectEndpoints({
  endpoints: build => ({
    searchThoughtRecords: build.infiniteQuery<
      Page<ThoughtListItem>,
      string[],
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createReadFn((connection, { queryArg, pageParam }) =>
        getThoughtRecordPage(connection, {
          searchWords: queryArg,
          cursor: pageParam,
        })
      ),
      providesTags: ['ThoughtRecord'],
    }),
    getThoughtRecord: build.query<ThoughtRecord | null, string>({
      queryFn: createReadFn(getThoughtRecord),
      providesTags: ['ThoughtRecord'],
    }),
    listUnsavedThoughtRecords: build.query<
      EditorDraftOf<'thoughtRecord'>[],
      void
    >({
      queryFn: createReadFn(connection =>
        listEditorDrafts(connection, 'thoughtRecord')
      ),
      providesTags: [DRAFT_TAG],
    }),
    loadThoughtRecordEditor: build.query<
      EditorState<ThoughtRecord, ThoughtRecordForm>,
      EditorRequest
    >({
      queryFn: createReadFn((connection, request) =>
        loadEditorState(connection, 'thoughtRecord', request, getThoughtRecord)
      ),
      keepUnusedDataFor: 0,
    }),
    saveThoughtRecord: build.mutation<
      ThoughtRecord,
      EditorSubmission<ThoughtRecordSubmission>
    >({
      queryFn: createWriteFn(async (connection, submission, saveTime) => {
        const { recordId: id, form } = submission;
        const storedRecord = await getThoughtRecord(connection, id);
        const record = buildThoughtRecord(id, form, storedRecord, saveTime);
        return saveEntry(
          connection,
          'thoughtRecord',
          record,
          writeThoughtRecords
        );
      }),
      invalidatesTags: WRITE_TAGS,
    }),
    deleteThoughtRecord: build.mutation<void, string>({
      queryFn: createWriteFn((connection, id) =>
        deleteEntry(connection, 'thoughtRecord', id)
      ),
      invalidatesTags: WRITE_TAGS,
    }),
  }),
});

export const {
  useSearchThoughtRecordsInfiniteQuery,
  useGetThoughtRecordQuery,
  useListUnsavedThoughtRecordsQuery,
  useLoadThoughtRecordEditorQuery,
  useSaveThoughtRecordMutation,
  useDeleteThoughtRecordMutation,
} = thoughtRecordsApi;
