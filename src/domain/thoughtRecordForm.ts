import * as v from 'valibot';

import type { DistortionId } from './distortion';
import type { SaveTime } from './fieldSchemas';
import { trimText, trimToNull } from './text';
import {
  thoughtRecordSchema,
  thoughtRecordSubmissionSchema,
  type ThoughtRecord,
  type ThoughtRecordForm,
  type ThoughtRecordSubmission,
} from './thoughtRecord';
import { selectEmotions } from './thoughtRecordEmotions';

// In the order in which the editor shows them.
const VALIDATED_FIELD_NAMES = [
  'situation',
  'automaticThought',
  'emotions',
  'pendingEmotionName',
  'evidenceFor',
  'evidenceAgainst',
  'balancedThought',
] as const;

export type ValidatedFieldName = (typeof VALIDATED_FIELD_NAMES)[number];

export type LongTextFieldName = Exclude<
  ValidatedFieldName,
  'emotions' | 'pendingEmotionName'
>;

export function createEmptyForm(
  distortionId?: DistortionId
): ThoughtRecordForm {
  return {
    situation: '',
    automaticThought: '',
    emotions: [],
    pendingEmotionName: '',
    distortionIds: distortionId ? [distortionId] : [],
    evidenceFor: '',
    evidenceAgainst: '',
    balancedThought: '',
  };
}

export function convertRecordToForm(record: ThoughtRecord): ThoughtRecordForm {
  return {
    situation: record.situation,
    automaticThought: record.automaticThought,
    emotions: record.emotions,
    pendingEmotionName: '',
    distortionIds: record.distortionIds,
    evidenceFor: record.evidenceFor,
    evidenceAgainst: record.evidenceAgainst,
    balancedThought: record.balancedThought ?? '',
  };
}

/** Returns the names in display order. */
export function findInvalidFields(
  submission: ThoughtRecordSubmission
): ValidatedFieldName[] {
  const { issues = [] } = v.safeParse(
    thoughtRecordSubmissionSchema,
    submission
  );
  const paths = issues.map(issue => v.getDotPath(issue));
  return VALIDATED_FIELD_NAMES.filter(name => paths.includes(name));
}

/**
 * The first completion sets `localDate`. A complete `storedRecord` keeps it and
 * stays complete, so that an edit never removes its streak day.
 */
export function buildThoughtRecord(
  id: string,
  submission: ThoughtRecordSubmission,
  storedRecord: ThoughtRecord | null,
  saveTime: SaveTime
): ThoughtRecord {
  const wasComplete = storedRecord?.status === 'complete';
  const status = wasComplete ? 'complete' : submission.status;
  const { localDate } = wasComplete ? storedRecord : saveTime;
  const emotionNames = submission.emotions.map(emotion => emotion.name);
  return v.parse(thoughtRecordSchema, {
    id,
    status,
    situation: trimText(submission.situation),
    automaticThought: trimText(submission.automaticThought),
    emotions: selectEmotions(submission.emotions, [
      ...emotionNames,
      submission.pendingEmotionName,
    ]),
    distortionIds: submission.distortionIds,
    evidenceFor: trimText(submission.evidenceFor),
    evidenceAgainst: trimText(submission.evidenceAgainst),
    balancedThought: trimToNull(submission.balancedThought),
    createdAt: storedRecord?.createdAt ?? saveTime.timestamp,
    updatedAt: saveTime.timestamp,
    localDate: status === 'complete' ? localDate : null,
  });
}
