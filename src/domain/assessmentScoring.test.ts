import { ASSESSMENT_ITEMS, FACETS } from '../content/assessment';
import { scoreAssessment } from './assessmentScoring';

const NEUTRAL_ANSWERS = Object.fromEntries(
  ASSESSMENT_ITEMS.map(item => [item.id, 3])
);

function scoreAnswers(answers) {
  return scoreAssessment(FACETS, ASSESSMENT_ITEMS, {
    ...NEUTRAL_ANSWERS,
    ...answers,
  });
}

test.each([
  [1, 1, 1, 0],
  [1, 1, 2, 8],
  [4, 4, 3, 67],
  [5, 5, 5, 100],
])('scores ratings %i, %i and %i as %i', (first, second, third, expected) => {
  const { facetScores } = scoreAnswers({
    'emotional-control-1': first,
    'emotional-control-2': second,
    'emotional-control-3': third,
  });

  expect(facetScores['emotional-control']).toBe(expected);
});

test('scores a reversed item as 6 minus its rating', () => {
  const { facetScores } = scoreAnswers({
    'calm-1': 1,
    'calm-2': 5,
    'calm-3': 5,
  });

  expect(facetScores.calm).toBe(100);
});

test('recommends the path of the lowest facet', () => {
  expect(scoreAnswers({ 'purpose-1': 2 }).recommendedPathId).toBe('direction');
});

test('breaks a tie by path order', () => {
  expect(
    scoreAnswers({ 'purpose-1': 2, 'presence-1': 2 }).recommendedPathId
  ).toBe('anxiety');
});

test('throws on a missing rating', () => {
  expect(() => scoreAnswers({ 'calm-2': undefined })).toThrow(
    'answers has no rating for item calm-2'
  );
});
