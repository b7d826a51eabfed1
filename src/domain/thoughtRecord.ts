import * as v from 'valibot';

import { DISTORTION_IDS } from './distortion';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  localDateSchema,
  timestampSchema,
} from './fieldSchemas';
import { LABEL_LIMIT, LONG_TEXT_LIMIT } from './text';

const intensitySchema = createIntegerSchema(0, 100);
const optionalTextSchema = createTextSchema(LONG_TEXT_LIMIT);
const requiredTextSchema = createRequiredTextSchema(LONG_TEXT_LIMIT);

const emotionSchema = v.object({
  name: createRequiredTextSchema(LABEL_LIMIT),
  before: intensitySchema,
  after: v.nullish(intensitySchema, null),
});

const draftRecordSchema = v.object({
  id: idSchema,
  status: v.literal('draft'),
  situation: requiredTextSchema,
  automaticThought: requiredTextSchema,
  emotions: v.array(emotionSchema),
  distortionIds: v.array(v.picklist(DISTORTION_IDS)),
  evidenceFor: optionalTextSchema,
  evidenceAgainst: optionalTextSchema,
  balancedThought: v.nullish(optionalTextSchema, null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  localDate: v.nullish(localDateSchema, null),
});

const completeRecordSchema = v.object({
  ...draftRecordSchema.entries,
  status: v.literal('complete'),
  emotions: v.pipe(v.array(emotionSchema), v.minLength(1)),
  balancedThought: requiredTextSchema,
  localDate: localDateSchema,
});

export const thoughtRecordSchema = v.variant('status', [
  draftRecordSchema,
  completeRecordSchema,
]);

/** The editor's values before validation. */
export const thoughtRecordFormSchema = v.object({
  situation: v.string(),
  automaticThought: v.string(),
  emotions: draftRecordSchema.entries.emotions,
  /** The name of a custom emotion that is typed but not yet added. */
  pendingEmotionName: v.string(),
  distortionIds: draftRecordSchema.entries.distortionIds,
  evidenceFor: v.string(),
  evidenceAgainst: v.string(),
  balancedThought: v.string(),
});

export type Emotion = v.InferOutput<typeof emotionSchema>;
export type ThoughtRecord = v.InferOutput<typeof thoughtRecordSchema>;
export type ThoughtRecordForm = v.InferOutput<typeof thoughtRecordFormSchema>;
