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
    answers: fc.record({ triggers: text }),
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
  editorDrafts: createCollection('recordId', {
    editorType: fc.constant('journal'),
    recordId: id,
    updatedAt: timestamp,
    form: fc.record({ title: text, body: text, prompt: fc.option(fragment) }),
  }),
});
