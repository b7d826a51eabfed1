import * as v from 'valibot';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fieldSchemas';
import { LABEL_LIMIT, LONG_TEXT_LIMIT } from './text';

export const MOODS = [1, 2, 3, 4, 5] as const;

export const moodEntrySchema = v.object({
  id: idSchema,
  mood: v.picklist(MOODS),
  tags: v.array(createRequiredTextSchema(LABEL_LIMIT)),
  note: v.nullish(createTextSchema(LONG_TEXT_LIMIT), null),
  at: timestampSchema,
  /** `null` until the entry is edited. */
  updatedAt: v.nullish(timestampSchema, null),
  localDate: localDateSchema,
});

/** The check-in sheet's values before validation. */
export const moodFormSchema = v.object({
  mood: v.nullable(moodEntrySchema.entries.mood),
  tags: moodEntrySchema.entries.tags,
  /** A custom tag that is typed but not yet added. */
  pendingTag: v.string(),
  note: v.string(),
});

export type Mood = (typeof MOODS)[number];
export type MoodEntry = v.InferOutput<typeof moodEntrySchema>;
export type MoodForm = v.InferOutput<typeof moodFormSchema>;
