import { randomUUID } from 'node:crypto';

import { ASSESSMENT_ITEMS, FACETS } from '../../src/content/assessment';
import { scoreAssessment } from '../../src/domain/assessmentScoring';

/** The default date of `renderApp` and of every builder: a Friday. */
export const TODAY = '2027-01-08';

function getMorningTimestamp(localDate) {
  return `${localDate ?? TODAY}T09:00:00.000Z`;
}

export function buildJournalEntry(overrides = {}) {
  const timestamp = getMorningTimestamp(overrides.localDate);
  return {
    id: randomUUID(),
    title: null,
    body: 'Walked to work.',
    prompt: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    localDate: TODAY,
    ...overrides,
  };
}

export function buildMoodEntry(overrides = {}) {
  return {
    id: randomUUID(),
    mood: 3,
    tags: [],
    note: null,
    at: getMorningTimestamp(overrides.localDate),
    updatedAt: null,
    localDate: TODAY,
    ...overrides,
  };
}

export function buildThoughtRecord(overrides = {}) {
  const timestamp = getMorningTimestamp(overrides.localDate);
  return {
    id: randomUUID(),
    status: 'complete',
    situation: 'Dan rewrote my slides.',
    automaticThought: 'He thinks I’m useless.',
    emotions: [{ name: 'Angry', before: 80, after: 35 }],
    distortionIds: [],
    evidenceFor: '',
    evidenceAgainst: '',
    balancedThought: 'He changed three slides out of twenty.',
    createdAt: timestamp,
    updatedAt: timestamp,
    localDate: TODAY,
    ...overrides,
  };
}

export function buildSessionCompletion(overrides = {}) {
  return {
    id: randomUUID(),
    sessionId: 'anger-1',
    completedAt: getMorningTimestamp(overrides.localDate),
    localDate: TODAY,
    answers: {},
    ...overrides,
  };
}

export function buildSessionDraft(overrides = {}) {
  return {
    sessionId: 'anger-1',
    stepIndex: 1,
    answers: {},
    updatedAt: `${TODAY}T10:00:00.000Z`,
    ...overrides,
  };
}

/** Completes the sessions `orders` of the anger path on consecutive days from 1 January. */
export function buildAngerCompletions(orders) {
  return orders.map((order, index) =>
    buildSessionCompletion({
      sessionId: `anger-${order}`,
      localDate: `2027-01-0${index + 1}`,
    })
  );
}

/** Scores `overrides.answers`, in which a missing rating is 3. */
export function buildAssessmentResult(overrides = {}) {
  const answers = {
    ...Object.fromEntries(ASSESSMENT_ITEMS.map(item => [item.id, 3])),
    ...overrides.answers,
  };
  return {
    id: randomUUID(),
    takenAt: getMorningTimestamp(TODAY),
    ...scoreAssessment(FACETS, ASSESSMENT_ITEMS, answers),
    ...overrides,
    answers,
  };
}

export function buildUserRecords(overrides = {}) {
  return {
    assessmentResults: [],
    sessionCompletions: [],
    sessionDrafts: [],
    thoughtRecords: [],
    moodEntries: [],
    journalEntries: [],
    favouriteQuotes: [],
    practiceAttempts: [],
    editorDrafts: [],
    ...overrides,
  };
}
