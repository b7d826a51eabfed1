import {
  deleteEntry,
  loadEditorState,
  saveEntry,
} from '../database/entryOperations';
import { listEditorDrafts } from '../database/repositories/editorDrafts';
import {
  getMoodEntry,
  getMoodInsights,
  getMoodPage,
  listRecentMoodTags,
  writeMoodEntries,
} from '../database/repositories/moodEntries';
import type {
  EditorDraftOf,
  EditorRequest,
  EditorState,
  EditorSubmission,
} from '../domain/editorDraft';
import {
  buildMoodEntry,
  type MoodEntry,
  type MoodForm,
  type MoodListItem,
} from '../domain/moodEntry';
import type { MoodInsights, MoodRange } from '../domain/moodInsights';
import type { Page } from '../domain/page';
import { api } from './api';
import { getDraftTag } from './editorDraftsApi';
import { createReadFn, createWriteFn, CURSOR_PAGING } from './queryFn';

export interface MoodEditorState extends EditorState<MoodEntry, MoodForm> {
  recentTags: string[];
}

const WRITE_TAGS = ['Mood', 'Activity', getDraftTag('mood')] as const;

const moodApi = api.injectEndpoints({
  endpoints: build => ({
    getMoodInsights: build.query<MoodInsights, MoodRange>({
      queryFn: createReadFn(getMoodInsights),
      providesTags: ['Mood'],
    }),
    listMoodHistory: build.infiniteQuery<
      Page<MoodListItem>,
      void,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createReadFn((connection, { pageParam }) =>
        getMoodPage(connection, pageParam)
      ),
      providesTags: ['Mood'],
    }),
    listMoodDrafts: build.query<EditorDraftOf<'mood'>[], void>({
      queryFn: createReadFn(connection => listEditorDrafts(connection, 'mood')),
      providesTags: [getDraftTag('mood')],
    }),
    loadMoodEditor: build.query<MoodEditorState, EditorRequest>({
      queryFn: createReadFn(async (connection, request) => ({
        ...(await loadEditorState(connection, 'mood', request, getMoodEntry)),
        recentTags: await listRecentMoodTags(connection),
      })),
      keepUnusedDataFor: 0,
    }),
    saveMoodEntry: build.mutation<MoodEntry, EditorSubmission<MoodForm>>({
      queryFn: createWriteFn(async (connection, submission, saveTime) => {
        const { recordId, form } = submission;
        const storedEntry = await getMoodEntry(connection, recordId);
        const entry = buildMoodEntry(recordId, form, storedEntry, saveTime);
        return saveEntry(connection, 'mood', entry, writeMoodEntries);
      }),
      invalidatesTags: WRITE_TAGS,
    }),
    deleteMoodEntry: build.mutation<void, string>({
      queryFn: createWriteFn((connection, id) =>
        deleteEntry(connection, 'mood', id)
      ),
      invalidatesTags: WRITE_TAGS,
    }),
  }),
});

export const {
  useGetMoodInsightsQuery,
  useListMoodHistoryInfiniteQuery,
  useListMoodDraftsQuery,
  useLoadMoodEditorQuery,
  useSaveMoodEntryMutation,
  useDeleteMoodEntryMutation,
} = moodApi;
