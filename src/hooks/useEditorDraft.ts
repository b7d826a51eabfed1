import type { EditorForms, EditorType } from '../domain/editorDraft';
import { editorDraftsApi } from '../store/editorDraftsApi';
import { useAppDispatch } from '../store/hooks';
import type { Autosaver } from './createAutosaver';
import { useAutosave } from './useAutosave';

interface EditorAutosaver<Form> extends Autosaver<Form> {
  /** Deletes the draft and stops autosaving. Reopen the editor afterwards. */
  discardDraft(): Promise<void>;
}

const { saveEditorDraft, deleteEditorDraft } = editorDraftsApi.endpoints;

// An untracked mutation leaves no copy of the text in the store.
const UNTRACKED = { track: false };

/** Autosaves an editor's form. A form equal to `unchangedForm` deletes the draft. */
export function useEditorDraft<Type extends EditorType>(
  editorType: Type,
  recordId: string,
  unchangedForm: EditorForms[Type]
): EditorAutosaver<EditorForms[Type]> {
  const dispatch = useAppDispatch();
  const key = { editorType, recordId };

  function deleteDraft(): Promise<void> {
    return dispatch(deleteEditorDraft.initiate(key, UNTRACKED)).unwrap();
  }

  function saveDraft(form: EditorForms[Type]): Promise<void> {
    const draft = { ...key, form };
    return dispatch(saveEditorDraft.initiate(draft, UNTRACKED)).unwrap();
  }

  const autosaver = useAutosave((form: EditorForms[Type]) =>
    JSON.stringify(form) === JSON.stringify(unchangedForm)
      ? deleteDraft()
      : saveDraft(form)
  );

  return {
    ...autosaver,
    discardDraft: () => autosaver.finishEditing(deleteDraft),
  };
}
