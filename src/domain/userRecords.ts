import * as v from 'valibot';

import { assessmentResultSchema } from './assessment';
import { editorDraftSchema } from './editorDraft';
import { journalEntrySchema } from './journalEntry';
import { moodEntrySchema } from './moodEntry';
import { practiceAttemptSchema } from './practiceAttempt';
import { favouriteQuoteSchema } from './quote';
import { sessionCompletionSchema, sessionDraftSchema } from './sessionRecords';
import { thoughtRecordSchema } from './thoughtRecord';

/** Every collection that the user creates. Activity days derive from these. */
export const userRecordsSchema = v.object({
  assessmentResults: v.array(assessmentResultSchema),
  sessionCompletions: v.array(sessionCompletionSchema),
  sessionDrafts: v.array(sessionDraftSchema),
  thoughtRecords: v.array(thoughtRecordSchema),
  moodEntries: v.array(moodEntrySchema),
  journalEntries: v.array(journalEntrySchema),
  favouriteQuotes: v.array(favouriteQuoteSchema),
  practiceAttempts: v.array(practiceAttemptSchema),
  editorDrafts: v.array(editorDraftSchema),
});

export type UserRecords = v.InferOutput<typeof userRecordsSchema>;
export type CollectionName = keyof UserRecords;

export const COLLECTION_NAMES: readonly CollectionName[] =
  v.keyof(userRecordsSchema).options;
