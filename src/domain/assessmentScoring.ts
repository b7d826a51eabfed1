import type {
  AssessmentAnswers,
  AssessmentItem,
  AssessmentResult,
  Facet,
  FacetScores,
} from './assessment';
import { PATH_IDS } from './path';

function scoreItem(item: AssessmentItem, answers: AssessmentAnswers): number {
  const answer = answers[item.id];
  if (answer === undefined) {
    throw new Error(`answers has no rating for item ${item.id}`);
  }
  return item.reversed ? 6 - answer : answer;
}

function scoreFacet(
  items: readonly AssessmentItem[],
  answers: AssessmentAnswers
): number {
  const total = items.reduce((sum, item) => sum + scoreItem(item, answers), 0);
  const mean = total / items.length;
  return Math.round(((mean - 1) / 4) * 100);
}

/** Sorts `facets` by ascending score, then path order, then their given order. */
export function rankFacets(
  facets: readonly Facet[],
  scores: FacetScores
): Facet[] {
  return [...facets].sort(
    (a, b) =>
      scores[a.id] - scores[b.id] ||
      PATH_IDS.indexOf(a.pathId) - PATH_IDS.indexOf(b.pathId) ||
      facets.indexOf(a) - facets.indexOf(b)
  );
}

export function scoreAssessment(
  facets: readonly Facet[],
  items: readonly AssessmentItem[],
  answers: AssessmentAnswers
): Pick<AssessmentResult, 'facetScores' | 'recommendedPathId'> {
  const facetScores = Object.fromEntries(
    facets.map(facet => {
      const facetItems = items.filter(item => item.facetId === facet.id);
      return [facet.id, scoreFacet(facetItems, answers)];
    })
  ) as FacetScores;
  const [lowestFacet] = rankFacets(facets, facetScores);
  if (!lowestFacet) throw new Error('Cannot recommend a path: facets is empty');
  return { facetScores, recommendedPathId: lowestFacet.pathId };
}
