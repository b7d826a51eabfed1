import type { Facet, FacetScores } from './assessment';
import { rankFacets } from './assessmentScoring';
import type { PathId } from './path';

export interface ScoreSummary {
  lowestFacet: Facet;
  /** The two lowest facets, lowest first. */
  growthAreas: Facet[];
  /** The two highest of the other facets, highest first. Ties follow path order. */
  strengths: Facet[];
  /** The other paths that have a facet with the lowest score. */
  tiedPathIds: PathId[];
}

const LISTED_FACET_COUNT = 2;
const MAX_LOW_SCORE = 45;
const MIN_HIGH_SCORE = 60;

export function summariseScores(
  facets: readonly Facet[],
  scores: FacetScores
): ScoreSummary {
  const rankedFacets = rankFacets(facets, scores);
  const [lowestFacet] = rankedFacets;
  if (!lowestFacet) throw new Error('Cannot summarise scores: facets is empty');
  const tiedPathIds = rankedFacets
    .filter(facet => scores[facet.id] === scores[lowestFacet.id])
    .map(facet => facet.pathId)
    .filter(pathId => pathId !== lowestFacet.pathId);
  return {
    lowestFacet,
    growthAreas: rankedFacets.slice(0, LISTED_FACET_COUNT),
    strengths: rankedFacets
      .slice(LISTED_FACET_COUNT)
      .sort((a, b) => scores[b.id] - scores[a.id])
      .slice(0, LISTED_FACET_COUNT),
    tiedPathIds: [...new Set(tiedPathIds)],
  };
}

export function getScoreBand(score: number): 'low' | 'middle' | 'high' {
  if (score <= MAX_LOW_SCORE) return 'low';
  return score >= MIN_HIGH_SCORE ? 'high' : 'middle';
}
