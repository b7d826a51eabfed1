import {
  deleteEditorDraft,
  writeEditorDrafts,
} from '../database/repositories/editorDrafts';
import type {
  EditorDraftKey,
  EditorDraftOf,
  EditorType,
} from '../domain/editorDraft';
import { api } from './api';
import { createWriteFn } from './queryFn';

export function getDraftTag(editorType: EditorType): {
  type: 'EditorDraft';
  id: EditorType;
} {
  return { type: 'EditorDraft', id: editorType };
}

export const editorDraftsApi = api.injectEndpoints({
  endpoints: build => ({
    saveEditorDraft: build.mutation<
      void,
      Omit<EditorDraftOf<EditorType>, 'updatedAt'>
    >({
      queryFn: createWriteFn((connection, draft, { timestamp }) =>
        writeEditorDrafts(
          connection,
          [{ ...draft, updatedAt: timestamp }],
          'overwrite'
        )
      ),
      invalidatesTags: (_result, _error, key) => [getDraftTag(key.editorType)],
    }),
    deleteEditorDraft: build.mutation<void, EditorDraftKey>({
      queryFn: createWriteFn(deleteEditorDraft),
      invalidatesTags: (_result, _error, key) => [getDraftTag(key.editorType)],
    }),
  }),
});
