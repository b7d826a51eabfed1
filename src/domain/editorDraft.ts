import * as v from 'valibot';

import { assessmentFormSchema } from './assessment';
import { idSchema, timestampSchema } from './fieldSchemas';
import { journalFormSchema } from './journalEntry';
import { moodFormSchema } from './moodEntry';
import { thoughtRecordFormSchema } from './thoughtRecord';

const sharedEntries = { recordId: idSchema, updatedAt: timestampSchema };

/** Unfinished input. It is not a record and never counts for the streak. */
export const editorDraftSchema = v.variant('editorType', [
  v.object({
    editorType: v.literal('assessment'),
    ...sharedEntries,
    form: assessmentFormSchema,
  }),
  v.object({
    editorType: v.literal('thoughtRecord'),
    ...sharedEntries,
    form: thoughtRecordFormSchema,
  }),
  v.object({
    editorType: v.literal('mood'),
    ...sharedEntries,
    form: moodFormSchema,
  }),
  v.object({
    editorType: v.literal('journal'),
    ...sharedEntries,
    form: journalFormSchema,
  }),
]);

export type EditorDraft = v.InferOutput<typeof editorDraftSchema>;
export type EditorType = EditorDraft['editorType'];

export type EditorForms = {
  [Draft in EditorDraft as Draft['editorType']]: Draft['form'];
};

export interface EditorDraftKey {
  editorType: EditorType;
  recordId: string;
}

export interface EditorDraftOf<Type extends EditorType> {
  editorType: Type;
  recordId: string;
  form: EditorForms[Type];
  updatedAt: string;
}

export interface EditorRequest {
  /** Unique to one opening of an editor, so that no cached state is reused. */
  requestId: string;
  recordId: string;
  /** Whether the latest draft of a new record takes precedence over `recordId`. */
  resumesLatestDraft: boolean;
}

export interface EditorState<Entity, Form> {
  recordId: string;
  /** `null` for a new record. */
  record: Entity | null;
  draftForm: Form | null;
}

/** The argument of a save mutation. */
export interface EditorSubmission<Form> {
  recordId: string;
  form: Form;
}
