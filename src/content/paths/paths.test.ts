import { DISTORTION_IDS } from '../../domain/distortion';
import { PATH_IDS } from '../../domain/path';
import { QUOTES } from '../quoteCatalogue';
import { getSession, PATHS, SESSIONS } from '.';

function countWords(...texts) {
  return texts.join(' ').match(/\S+/g).length;
}

function getPromptIds(session) {
  return session.steps
    .filter(step => step.type === 'prompt')
    .map(step => step.id);
}

test('lists the paths in the order of PATH_IDS', () => {
  expect(PATHS.map(path => path.id)).toEqual(PATH_IDS);
});

test('follows each hyphen in a path title with a word joiner', () => {
  expect(PATHS.map(path => path.title).join()).not.toMatch(/-(?!\u2060)/);
});

test('repeats no step body', () => {
  const bodies = SESSIONS.flatMap(({ steps }) => steps.map(step => step.body));

  expect(new Set(bodies).size).toBe(bodies.length);
});

describe.each(PATHS)('path $id', path => {
  test('has seven sessions in order', () => {
    expect(path.sessions).toMatchObject(
      [1, 2, 3, 4, 5, 6, 7].map(order => ({
        id: `${path.id}-${order}`,
        pathId: path.id,
        order,
      }))
    );
  });

  test('uses exactly the four step types', () => {
    const types = path.sessions.flatMap(({ steps }) =>
      steps.map(step => step.type)
    );

    expect(new Set(types)).toEqual(
      new Set(['text', 'prompt', 'breathing', 'thoughtRecord'])
    );
  });
});

test.each([
  ['has 7 to 10 steps', ({ steps }) => steps.length >= 7 && steps.length <= 10],
  [
    'has unique step ids',
    ({ steps }) => new Set(steps.map(step => step.id)).size === steps.length,
  ],
  [
    'has at most 90 words on a card',
    ({ steps }) => steps.every(step => countWords(step.body) <= 90),
  ],
  [
    'has 400 to 650 words',
    ({ steps, task }) => {
      const texts = steps.flatMap(step => [step.title, step.body, step.hint]);
      const wordCount = countWords(task, ...texts);
      return wordCount >= 400 && wordCount <= 650;
    },
  ],
  [
    'cites one existing quote',
    ({ steps }) => {
      const quoteIds = steps.flatMap(step => step.quoteId ?? []);
      return (
        quoteIds.length === 1 && QUOTES.some(({ id }) => id === quoteIds[0])
      );
    },
  ],
  [
    'takes its takeaway from a prompt',
    session => getPromptIds(session).includes(session.takeawayStepId),
  ],
  [
    'refers only to existing prompts',
    ({ steps }) =>
      steps
        .flatMap(step => step.earlierAnswers ?? [])
        .every(({ sessionId, stepId }) =>
          getPromptIds(getSession(sessionId)).includes(stepId)
        ),
  ],
  [
    'preselects only existing distortions',
    ({ steps }) =>
      steps
        .flatMap(step => step.distortionId ?? [])
        .every(id => DISTORTION_IDS.includes(id)),
  ],
  [
    'breathes in whole 10-second cycles',
    ({ steps }) =>
      steps.every(step => step.type !== 'breathing' || step.seconds % 10 === 0),
  ],
])('every session %s', (_rule, isValid) => {
  expect(
    SESSIONS.filter(session => !isValid(session)).map(({ id }) => id)
  ).toEqual([]);
});
