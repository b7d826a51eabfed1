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
import { isBlank, LABEL_LIMIT, LONG_TEXT_LIMIT } from './text';

export const MAX_INTENSITY = 100;

const intensitySchema = createIntegerSchema(0, MAX_INTENSITY);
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

const draftSubmissionSchema = v.object({
  ...thoughtRecordFormSchema.entries,
  status: v.literal('draft'),
  situation: requiredTextSchema,
  automaticThought: requiredTextSchema,
  // A restored file may omit `after`; the editor never does.
  emotions: v.array(
    v.object({ ...emotionSchema.entries, after: v.nullable(intensitySchema) })
  ),
  pendingEmotionName: createTextSchema(LABEL_LIMIT),
  evidenceFor: optionalTextSchema,
  evidenceAgainst: optionalTextSchema,
  balancedThought: optionalTextSchema,
});

const completeSubmissionSchema = v.pipe(
  v.object({
    ...draftSubmissionSchema.entries,
    status: v.literal('complete'),
    balancedThought: requiredTextSchema,
  }),
  v.forward(
    v.check(
      form => form.emotions.length > 0 || !isBlank(form.pendingEmotionName),
      'Expected an item in emotions or a non-blank pendingEmotionName'
    ),
    ['emotions']
  )
);

/** The editor's values with the `status` that they are saved as. */
export const thoughtRecordSubmissionSchema = v.variant('status', [
  draftSubmissionSchema,
  completeSubmissionSchema,
]);

export type Emotion = v.InferOutput<typeof emotionSchema>;
export type ThoughtRecord = v.InferOutput<typeof thoughtRecordSchema>;
export type ThoughtRecordForm = v.InferOutput<typeof thoughtRecordFormSchema>;
export type ThoughtRecordStatus = ThoughtRecord['status'];

export interface ThoughtRecordSubmission extends ThoughtRecordForm {
  status: ThoughtRecordStatus;
}
