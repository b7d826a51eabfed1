import * as v from 'valibot';

import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
  type SaveTime,
} from './fieldSchemas';
import {
  deduplicateLabels,
  LABEL_LIMIT,
  LONG_TEXT_LIMIT,
  trimToNull,
} from './text';

export const MOODS = [1, 2, 3, 4, 5] as const;

const noteSchema = createTextSchema(LONG_TEXT_LIMIT);

export const moodEntrySchema = v.object({
  id: idSchema,
  mood: v.picklist(MOODS),
  tags: v.array(createRequiredTextSchema(LABEL_LIMIT)),
  note: v.nullish(noteSchema, null),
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

export const validMoodFormSchema = v.object({
  ...moodFormSchema.entries,
  mood: moodEntrySchema.entries.mood,
  pendingTag: createTextSchema(LABEL_LIMIT),
  note: noteSchema,
});

export type Mood = (typeof MOODS)[number];
export type MoodEntry = v.InferOutput<typeof moodEntrySchema>;
export type MoodForm = v.InferOutput<typeof moodFormSchema>;

export interface MoodListItem extends Pick<
  MoodEntry,
  'id' | 'tags' | 'at' | 'localDate'
> {
  /** `null` in an editor draft that has no mood yet. */
  mood: Mood | null;
  excerpt: string;
}

/** Includes the tag that is typed but not yet added. */
export function listFormTags({ tags, pendingTag }: MoodForm): string[] {
  return deduplicateLabels([...tags, pendingTag]);
}

/** An edit keeps the `at` and `localDate` of `storedEntry`. */
export function buildMoodEntry(
  id: string,
  form: MoodForm,
  storedEntry: MoodEntry | null,
  saveTime: SaveTime
): MoodEntry {
  return v.parse(moodEntrySchema, {
    id,
    mood: form.mood,
    tags: listFormTags(form),
    note: trimToNull(form.note),
    at: storedEntry?.at ?? saveTime.timestamp,
    updatedAt: storedEntry ? saveTime.timestamp : null,
    localDate: storedEntry?.localDate ?? saveTime.localDate,
  });
}
