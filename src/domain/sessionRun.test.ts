import { SESSIONS } from '../content/paths';
import { findInvalidStepIndex, isRunStarted, resumeRun } from './sessionRun';

const session = {
  steps: [
    { id: 'intro', type: 'text' },
    { id: 'first', type: 'prompt' },
    { id: 'second', type: 'prompt' },
  ],
};
const OVER_LONG_TEXT = 'a'.repeat(20_001);

test('starts at the first step without a draft', () => {
  expect(resumeRun(session, null)).toEqual({ stepIndex: 0, answers: {} });
});

test('clamps a stored stepIndex to the last step', () => {
  expect(resumeRun(session, { stepIndex: 40, answers: {} }).stepIndex).toBe(2);
});

test.each([
  [{ stepIndex: 0, answers: { first: ' \n' } }, false],
  [{ stepIndex: 0, answers: { first: 'Text' } }, true],
  [{ stepIndex: 1, answers: {} }, true],
])('isRunStarted(%j) is %s', (run, expected) => {
  expect(isRunStarted(run)).toBe(expected);
});

describe('findInvalidStepIndex', () => {
  test('accepts 20,000 code points', () => {
    const run = { stepIndex: 2, answers: { first: '🙂'.repeat(20_000) } };

    expect(findInvalidStepIndex(session, run)).toBeNull();
  });

  test('finds an over-long answer on an earlier step', () => {
    const run = { stepIndex: 2, answers: { first: OVER_LONG_TEXT } };

    expect(findInvalidStepIndex(session, run)).toBe(1);
  });

  test('ignores an over-long answer on a later step', () => {
    const run = { stepIndex: 1, answers: { second: OVER_LONG_TEXT } };

    expect(findInvalidStepIndex(session, run)).toBeNull();
  });

  test('ignores an over-long answer that no field can edit', () => {
    const run = { stepIndex: 2, answers: { intro: OVER_LONG_TEXT } };

    expect(findInvalidStepIndex(session, run)).toBeNull();
  });
});

test('no session has two thought record steps, which would share a record id', () => {
  const sessions = SESSIONS.filter(
    ({ steps }) =>
      steps.filter(step => step.type === 'thoughtRecord').length > 1
  );

  expect(sessions).toEqual([]);
});
