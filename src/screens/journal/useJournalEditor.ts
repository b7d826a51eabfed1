import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { EditorState } from '../../domain/editorDraft';
import {
  validJournalFormSchema,
  type JournalEntry,
  type JournalForm,
} from '../../domain/journalEntry';
import { isBlank, LONG_TEXT_LIMIT, TITLE_LIMIT } from '../../domain/text';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useEditorDraft } from '../../hooks/useEditorDraft';
import { useHaptics } from '../../hooks/useHaptics';
import { useLimitError } from '../../hooks/useLimitError';
import {
  useDeleteJournalEntryMutation,
  useSaveJournalEntryMutation,
} from '../../store/journalApi';

export interface JournalEditorOptions {
  editorState: EditorState<JournalEntry, JournalForm>;
  /** The prompt of a new entry. */
  initialPrompt: string;
  onDiscarded: () => void;
  /** Called after a save or a delete. */
  onFinished: () => void;
}

/** The editor's form, autosave and writes. The form's type has a dozen parameters, so it is inferred. */
export function useJournalEditor({
  editorState: { recordId, record, draftForm },
  initialPrompt,
  onDiscarded,
  onFinished,
}: JournalEditorOptions) {
  const { t } = useTranslation('journal');
  const playHaptic = useHaptics();
  const getLimitError = useLimitError();
  const [saveJournalEntry] = useSaveJournalEntryMutation();
  const [deleteJournalEntry] = useDeleteJournalEntryMutation();
  const unchangedForm: JournalForm = {
    title: record?.title ?? '',
    body: record?.body ?? '',
    prompt: record ? record.prompt : initialPrompt,
  };
  const draft = useEditorDraft('journal', recordId, unchangedForm);

  function getErrorMessage(
    { title, body }: JournalForm,
    isSubmitted: boolean
  ): string | undefined {
    if (isSubmitted && isBlank(body)) return t('editor.bodyRequired');
    const titleError = getLimitError(title, TITLE_LIMIT);
    return titleError
      ? t('editor.titleError', { message: titleError })
      : getLimitError(body, LONG_TEXT_LIMIT);
  }

  function scheduleAutosave(values: JournalForm): void {
    // Swapping the prompt of an empty new entry leaves nothing to resume.
    const isEmpty = !record && isBlank(values.title) && isBlank(values.body);
    draft.scheduleWrite(isEmpty ? unchangedForm : values);
  }

  const form = useForm({
    defaultValues: draftForm ?? unchangedForm,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validJournalFormSchema },
    listeners: {
      onChange: ({ formApi }) => scheduleAutosave(formApi.state.values),
    },
    onSubmitInvalid({ value }) {
      const message = getErrorMessage(value, true);
      if (message) AccessibilityInfo.announceForAccessibility(message);
    },
    async onSubmit({ value }) {
      await draft.finishEditing(() =>
        saveJournalEntry({ recordId, form: value }).unwrap()
      );
      playHaptic('success');
      showToast(t('editor.saved'));
      onFinished();
    },
  });
  const save = useAction(() => form.handleSubmit());

  async function deleteEntry(): Promise<void> {
    await draft.finishEditing(() => deleteJournalEntry(recordId).unwrap());
    showToast(t('editor.deleted'));
    onFinished();
  }

  async function discardDraft(): Promise<void> {
    await draft.discardDraft();
    onDiscarded();
  }

  return { form, save, deleteEntry, discardDraft, getErrorMessage };
}
