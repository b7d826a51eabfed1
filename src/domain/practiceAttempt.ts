import * as v from 'valibot';

import { DISTORTION_IDS } from './distortion';
import { idSchema, timestampSchema } from './fieldSchemas';

export const practiceAttemptSchema = v.object({
  id: idSchema,
  itemId: idSchema,
  answerId: v.picklist([...DISTORTION_IDS, 'undistorted']),
  isCorrect: v.boolean(),
  answeredAt: timestampSchema,
});

export type PracticeAttempt = v.InferOutput<typeof practiceAttemptSchema>;
export type PracticeAnswerId = PracticeAttempt['answerId'];

/** An attempt before the write gives it a timestamp. */
export type PracticeAnswer = Omit<PracticeAttempt, 'answeredAt'>;
