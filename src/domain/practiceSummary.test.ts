import { summariseRound } from './practiceSummary';

const CORRECT = ['labelling', 'labelling'];
const INCORRECT = ['labelling', 'mental-filter'];

/** Each of `results` is `[correctAnswerId, answerId]`. */
function summariseResults(results) {
  const questions = results.map(([correctAnswerId], index) => ({
    id: `item-${index}`,
    correctAnswerId,
  }));
  const answers = results.map(([correctAnswerId, answerId], index) => ({
    itemId: `item-${index}`,
    answerId,
    isCorrect: answerId === correctAnswerId,
  }));
  return summariseRound(questions, answers);
}

function getPageIds(results) {
  return summariseResults(results).misses.map(miss => miss.distortionId);
}

test.each([
  [5, 'all'],
  [3, 'most'],
  [2, 'few'],
  [0, 'few'],
])('grades %i of 5 as %s', (correctCount, grade) => {
  const results = Array(5).fill(INCORRECT).fill(CORRECT, 0, correctCount);

  expect(summariseResults(results)).toMatchObject({ correctCount, grade });
});

test('lists no page for a correct answer', () => {
  expect(getPageIds([CORRECT])).toEqual([]);
});

test('lists the page of the correct answer for a missed distortion', () => {
  expect(getPageIds([['labelling', 'mental-filter']])).toEqual(['labelling']);
});

test('lists the page of the chosen answer for a missed fair thought', () => {
  expect(getPageIds([['undistorted', 'labelling']])).toEqual(['labelling']);
});

test('lists a page once after two misses', () => {
  expect(getPageIds([INCORRECT, INCORRECT])).toEqual(['labelling']);
});
