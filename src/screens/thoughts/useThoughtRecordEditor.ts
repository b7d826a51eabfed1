import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { DistortionId } from '../../domain/distortion';
import type { EditorState } from '../../domain/editorDraft';
import {
  thoughtRecordSubmissionSchema,
  type ThoughtRecord,
  type ThoughtRecordForm,
  type ThoughtRecordStatus,
  type ThoughtRecordSubmission,
} from '../../domain/thoughtRecord';
import {
  convertRecordToForm,
  createEmptyForm,
  findInvalidFields,
  type ValidatedFieldName,
} from '../../domain/thoughtRecordForm';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useEditorDraft } from '../../hooks/useEditorDraft';
import { useHaptics } from '../../hooks/useHaptics';
import {
  useDeleteThoughtRecordMutation,
  useSaveThoughtRecordMutation,
} from '../../store/thoughtRecordsApi';
import { useFieldErrorMessage } from './useFieldErrorMessage';

export interface ThoughtRecordEditorOptions {
  editorState: EditorState<ThoughtRecord, ThoughtRecordForm>;
  /** Preselected in a new record. */
  initialDistortionId: DistortionId | undefined;
  onSaved: (record: ThoughtRecord) => void;
  onDeleted: () => void;
  onDiscarded: () => void;
}

export type ThoughtRecordFormApi = ReturnType<
  typeof useThoughtRecordEditor
>['form'];

/** The editor's form, autosave and writes. `onInvalidField` receives the first field that blocks a save. */
export function useThoughtRecordEditor(
  options: ThoughtRecordEditorOptions,
  onInvalidField: (name: ValidatedFieldName) => void
) {
  const { recordId, record, draftForm } = options.editorState;
  const { t } = useTranslation('thoughts');
  const playHaptic = useHaptics();
  const getErrorMessage = useFieldErrorMessage();
  const [saveThoughtRecord] = useSaveThoughtRecordMutation();
  const [deleteThoughtRecord] = useDeleteThoughtRecordMutation();
  const unchangedForm = record
    ? convertRecordToForm(record)
    : createEmptyForm(options.initialDistortionId);
  const draft = useEditorDraft('thoughtRecord', recordId, unchangedForm);
  const defaultValues: ThoughtRecordSubmission = {
    ...(draftForm ?? unchangedForm),
    status: 'draft',
  };

  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: thoughtRecordSubmissionSchema },
    listeners: {
      onChange({ formApi }) {
        const { status, ...changedForm } = formApi.state.values;
        draft.scheduleWrite(changedForm);
      },
    },
    onSubmitInvalid({ value }) {
      const [name] = findInvalidFields(value);
      const message = name && getErrorMessage(name, value);
      if (!name || !message) return;
      onInvalidField(name);
      AccessibilityInfo.announceForAccessibility(
        t('editor.fieldError', { label: t(`labels.${name}`), message })
      );
    },
    async onSubmit({ value }) {
      const savedRecord = await draft.finishEditing(() =>
        saveThoughtRecord({ recordId, form: value }).unwrap()
      );
      playHaptic('success');
      showToast(t(`editor.saved.${savedRecord.status}`));
      options.onSaved(savedRecord);
    },
  });

  const save = useAction((status: ThoughtRecordStatus) => {
    form.setFieldValue('status', status);
    return form.handleSubmit();
  });

  async function deleteRecord(): Promise<void> {
    await draft.finishEditing(() => deleteThoughtRecord(recordId).unwrap());
    options.onDeleted();
  }

  async function discardDraft(): Promise<void> {
    await draft.discardDraft();
    options.onDiscarded();
  }

  return { form, save, deleteRecord, discardDraft };
}
