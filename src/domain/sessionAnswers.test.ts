import {
  listEarlierAnswers,
  listReferencedSessionIds,
  normaliseAnswers,
} from './sessionAnswers';

const steps = [
  { id: 'intro', type: 'text', body: 'Text' },
  { id: 'signs', type: 'prompt', body: 'Which signs?' },
];
const sessions = [
  { id: 'anger-1', order: 1, steps },
  { id: 'anger-2', order: 2, steps },
];

function buildReferringStep(sessionId) {
  return { type: 'prompt', earlierAnswers: [{ sessionId, stepId: 'signs' }] };
}

function resolveReference(sessionId, sources) {
  return listEarlierAnswers(buildReferringStep(sessionId), {
    sessions,
    currentSessionId: 'anger-2',
    currentAnswers: {},
    storedAnswers: {},
    ...sources,
  });
}

describe('normaliseAnswers', () => {
  test.each([
    ['trims an answer', { signs: ' Tight jaw\n' }, { signs: 'Tight jaw' }],
    ['drops a blank answer', { signs: ' \n' }, {}],
    ['drops an answer without a prompt', { intro: 'A', unknown: 'B' }, {}],
  ])('%s', (_rule, answers, expected) => {
    expect(normaliseAnswers(sessions[0], answers)).toEqual(expected);
  });
});

describe('listEarlierAnswers', () => {
  test('reads another session from the stored answers', () => {
    const earlierAnswers = resolveReference('anger-1', {
      currentAnswers: { signs: 'Same step id' },
      storedAnswers: { 'anger-1': { signs: 'Tight jaw' } },
    });

    expect(earlierAnswers).toEqual([
      {
        stepId: 'signs',
        question: 'Which signs?',
        answer: 'Tight jaw',
        sessionOrder: 1,
        source: 'otherSession',
      },
    ]);
  });

  test('prefers the current run to a previous one', () => {
    const earlierAnswers = resolveReference('anger-2', {
      currentAnswers: { signs: 'New' },
      storedAnswers: { 'anger-2': { signs: 'Old' } },
    });

    expect(earlierAnswers).toMatchObject([
      { answer: 'New', source: 'currentRun' },
    ]);
  });

  test('uses a previous run when the current answer is blank', () => {
    const earlierAnswers = resolveReference('anger-2', {
      currentAnswers: { signs: ' ' },
      storedAnswers: { 'anger-2': { signs: 'Old' } },
    });

    expect(earlierAnswers).toMatchObject([
      { answer: 'Old', source: 'previousRun' },
    ]);
  });

  test('is empty when the session was never completed', () => {
    expect(resolveReference('anger-1', {})).toEqual([]);
  });
});

test('lists each referenced session once', () => {
  const session = {
    steps: ['anger-1', 'anger-2', 'anger-1'].map(buildReferringStep),
  };

  expect(listReferencedSessionIds(session)).toEqual(['anger-1', 'anger-2']);
});
