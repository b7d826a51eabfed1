import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  validMoodFormSchema,
  type Mood,
  type MoodForm,
} from '../../domain/moodEntry';
import { LABEL_LIMIT, LONG_TEXT_LIMIT } from '../../domain/text';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useEditorDraft } from '../../hooks/useEditorDraft';
import { useHaptics } from '../../hooks/useHaptics';
import { useLimitError } from '../../hooks/useLimitError';
import {
  useDeleteMoodEntryMutation,
  useSaveMoodEntryMutation,
  type MoodEditorState,
} from '../../store/moodApi';

export interface MoodEditorOptions {
  editorState: MoodEditorState;
  /** The mood of a new entry. */
  initialMood: Mood | null;
  onDiscarded: () => void;
  /** Also called after a save or a delete. */
  onClose: () => void;
}

export type MoodFormApi = ReturnType<typeof useMoodEditor>['form'];

/** The check-in's form, autosave and writes. */
export function useMoodEditor({
  editorState: { recordId, record, draftForm },
  initialMood,
  onDiscarded,
  onClose,
}: MoodEditorOptions) {
  const { t } = useTranslation('mood');
  const playHaptic = useHaptics();
  const getLimitError = useLimitError();
  const [saveMoodEntry] = useSaveMoodEntryMutation();
  const [deleteMoodEntry] = useDeleteMoodEntryMutation();
  const unchangedForm: MoodForm = {
    mood: record?.mood ?? initialMood,
    tags: record?.tags ?? [],
    pendingTag: '',
    note: record?.note ?? '',
  };
  const draft = useEditorDraft('mood', recordId, unchangedForm);

  function getErrorMessage(values: MoodForm): string | undefined {
    if (values.mood === null) return t('editor.moodRequired');
    if (getLimitError(values.pendingTag, LABEL_LIMIT))
      return t('editor.tagTooLong');
    if (getLimitError(values.note, LONG_TEXT_LIMIT))
      return t('editor.noteTooLong');
    return undefined;
  }

  const form = useForm({
    defaultValues: draftForm ?? unchangedForm,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: validMoodFormSchema },
    listeners: {
      onChange: ({ formApi }) => draft.scheduleWrite(formApi.state.values),
    },
    onSubmitInvalid({ value }) {
      const message = getErrorMessage(value);
      if (message) AccessibilityInfo.announceForAccessibility(message);
    },
    async onSubmit({ value }) {
      await draft.finishEditing(() =>
        saveMoodEntry({ recordId, form: value }).unwrap()
      );
      playHaptic('success');
      showToast(t('editor.saved'));
      onClose();
    },
  });

  const save = useAction(async () => {
    // The button stays on screen during the sheet's closing animation.
    if (!form.state.isSubmitSuccessful) await form.handleSubmit();
  });

  async function deleteEntry(): Promise<void> {
    await draft.finishEditing(() => deleteMoodEntry(recordId).unwrap());
    showToast(t('editor.deleted'));
    onClose();
  }

  async function discardDraft(): Promise<void> {
    await draft.discardDraft();
    onDiscarded();
  }

  return { form, save, deleteEntry, discardDraft, getErrorMessage };
}
