import type { EditorType } from '../domain/editorDraft';

/** The table that holds the saved records of each editor. */
export const RECORD_TABLES: Record<EditorType, string> = {
  assessment: 'assessment_results',
  thoughtRecord: 'thought_records',
  mood: 'mood_entries',
  journal: 'journal_entries',
};
