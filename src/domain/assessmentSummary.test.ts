import { FACETS } from '../content/assessment';
import { getScoreBand, summariseScores } from './assessmentSummary';

const EQUAL_SCORES = Object.fromEntries(FACETS.map(facet => [facet.id, 50]));

function buildSummary(scores) {
  return summariseScores(FACETS, { ...EQUAL_SCORES, ...scores });
}

function listIds(facets) {
  return facets.map(facet => facet.id);
}

test('lists the two lowest facets as growth areas, lowest first', () => {
  const { growthAreas } = buildSummary({ calm: 25, purpose: 8 });

  expect(listIds(growthAreas)).toEqual(['purpose', 'calm']);
});

test('lists the two highest facets as strengths, highest first', () => {
  const { strengths } = buildSummary({ calm: 75, purpose: 92 });

  expect(listIds(strengths)).toEqual(['purpose', 'calm']);
});

test('lists four different facets when all scores are equal', () => {
  const { growthAreas, strengths } = buildSummary({});

  expect(listIds(growthAreas)).toEqual([
    'emotional-control',
    'self-discipline',
  ]);
  expect(listIds(strengths)).toEqual(['resilience', 'calm']);
});

test.each([
  [{ calm: 25 }, []],
  [{ calm: 25, presence: 25 }, []],
  [{ calm: 25, purpose: 25 }, ['direction']],
  [{ resilience: 25, calm: 25, presence: 25 }, ['anxiety']],
])('reports for lowest scores %j the tied paths %j', (scores, expected) => {
  expect(buildSummary(scores).tiedPathIds).toEqual(expected);
});

test.each([
  [42, 'low'],
  [50, 'middle'],
  [58, 'middle'],
  [67, 'high'],
])('classifies score %i as %s', (score, expected) => {
  expect(getScoreBand(score)).toBe(expected);
});
