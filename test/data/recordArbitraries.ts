import fc from 'fast-check';

import { DISTORTION_IDS } from '../../src/domain/distortion';
import { shiftLocalDate } from '../../src/domain/localDate';
import {
  buildAssessmentResult,
  buildJournalEntry,
  buildMoodEntry,
  buildSessionCompletion,
  buildThoughtRecord,
  TODAY,
} from '../support/builders';

const fragment = fc.constantFrom(
  'আজ ভালো আছি',
  'أنا بخير',
  '👨‍👩‍👧‍👦',
  'a\nb\r\nc\u2028d',
  'cafe\u0301',
  '"100%" \\ \'_\''
);
const text = fc
  .tuple(
    fragment,
    fc.string({ unit: fc.oneof(fragment, fc.string({ unit: 'grapheme' })) })
  )
  .map(parts => parts.join(''));
const id = fc.uuid();
const localDate = fc.nat(20).map(dayCount => shiftLocalDate(TODAY, -dayCount));
const timestamp = localDate.map(date => `${date}T12:00:00.000Z`);
const emotion = fc.record({
  name: fragment,
  before: fc.nat(100),
  after: fc.option(fc.nat(100)),
});

/** Includes text that an editor autosaves but refuses to save. */
const draftText = fc.oneof(
  text,
  fc.constantFrom('', ' \n', 'a\0b', '\uD83D', 'a'.repeat(20_001))
);
const FORM_FIELDS_BY_EDITOR = {
  assessment: {
    itemIndex: fc.nat(24),
    answers: fc.constantFrom({}, { unknown: 3 }),
  },
  journal: { title: draftText, body: draftText, prompt: fc.option(fragment) },
  mood: {
    mood: fc.constantFrom(null, 1, 5),
    tags: fc.uniqueArray(fragment),
    pendingTag: draftText,
    note: draftText,
  },
  thoughtRecord: {
    situation: draftText,
    automaticThought: draftText,
    emotions: fc.array(emotion),
    pendingEmotionName: draftText,
    distortionIds: fc.subarray([...DISTORTION_IDS]),
    evidenceFor: draftText,
    evidenceAgainst: draftText,
    balancedThought: draftText,
  },
};
const editorDraft = fc.oneof(
  ...Object.entries(FORM_FIELDS_BY_EDITOR).map(([editorType, fields]) =>
    fc.record({
      editorType: fc.constant(editorType),
      recordId: id,
      updatedAt: timestamp,
      form: fc.record(fields),
    })
  )
);

function createCollection(primaryKey, fields, buildRecord = record => record) {
  return fc.uniqueArray(fc.record(fields).map(buildRecord), {
    selector: record => record[primaryKey],
  });
}

/** Valid records of every collection, with text in several scripts. */
export const userRecordsArbitrary = fc.record({
  assessmentResults: createCollection(
    'id',
    { id, takenAt: timestamp },
    buildAssessmentResult
  ),
  sessionCompletions: createCollection(
    'id',
    { id, localDate, answers: fc.record({ triggers: text }) },
    buildSessionCompletion
  ),
  sessionDrafts: createCollection('sessionId', {
    sessionId: fc.constantFrom('anger-1', 'anxiety-4', 'unknown'),
    stepIndex: fc.nat(9),
    answers: fc.record({ triggers: draftText }),
    updatedAt: timestamp,
  }),
  thoughtRecords: createCollection(
    'id',
    {
      id,
      localDate,
      status: fc.constantFrom('draft', 'complete'),
      situation: text,
      balancedThought: text,
      emotions: fc.array(emotion, { minLength: 1 }),
      distortionIds: fc.subarray([...DISTORTION_IDS]),
    },
    buildThoughtRecord
  ),
  moodEntries: createCollection(
    'id',
    {
      id,
      localDate,
      tags: fc.uniqueArray(fragment),
      note: fc.option(text),
      updatedAt: fc.option(timestamp),
    },
    buildMoodEntry
  ),
  journalEntries: createCollection(
    'id',
    { id, localDate, title: fc.option(fragment), body: text },
    buildJournalEntry
  ),
  favouriteQuotes: createCollection('quoteId', {
    quoteId: fc.nat(400),
    savedAt: timestamp,
  }),
  practiceAttempts: createCollection('id', {
    id,
    itemId: id,
    answerId: fc.constantFrom(...DISTORTION_IDS),
    isCorrect: fc.boolean(),
    answeredAt: timestamp,
  }),
  editorDrafts: fc.uniqueArray(editorDraft, {
    selector: draft => draft.recordId,
  }),
});
