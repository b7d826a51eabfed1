import * as v from 'valibot';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  type SaveTime,
} from './fieldSchemas';
import type { LocalDate } from './localDate';
import { LONG_TEXT_LIMIT, TITLE_LIMIT, trimText, trimToNull } from './text';

const titleSchema = createTextSchema(TITLE_LIMIT);
const bodySchema = createRequiredTextSchema(LONG_TEXT_LIMIT);
const promptSchema = createTextSchema(LONG_TEXT_LIMIT);

export const journalEntrySchema = v.object({
  id: idSchema,
  title: v.nullish(titleSchema, null),
  body: bodySchema,
  prompt: v.nullish(promptSchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  localDate: localDateSchema,
});

/** The editor's values before validation. */
export const journalFormSchema = v.object({
  title: v.string(),
  body: v.string(),
  prompt: v.nullable(promptSchema),
});

export const validJournalFormSchema = v.object({
  ...journalFormSchema.entries,
  title: titleSchema,
  body: bodySchema,
});

export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type JournalForm = v.InferOutput<typeof journalFormSchema>;

export interface JournalListItem {
  id: string;
  title: string | null;
  excerpt: string;
  localDate: LocalDate;
}

/** An edit keeps the `createdAt` and `localDate` of `storedEntry`. */
export function buildJournalEntry(
  id: string,
  form: JournalForm,
  storedEntry: JournalEntry | null,
  saveTime: SaveTime
): JournalEntry {
  return v.parse(journalEntrySchema, {
    id,
    title: trimToNull(form.title),
    body: trimText(form.body),
    prompt: form.prompt,
    createdAt: storedEntry?.createdAt ?? saveTime.timestamp,
    updatedAt: saveTime.timestamp,
    localDate: storedEntry?.localDate ?? saveTime.localDate,
  });
}
