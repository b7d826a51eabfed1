import type { Facet } from '../../domain/assessment';
import type { ScoreSummary } from '../../domain/assessmentSummary';
import type { AccentName } from '../../theme/colors';

export const FACET_GROUP_ACCENTS = {
  strengths: 'green',
  growthAreas: 'orange',
} as const;

export function getFacetAccent(
  facet: Facet,
  { strengths, growthAreas }: ScoreSummary
): AccentName {
  if (strengths.includes(facet)) return FACET_GROUP_ACCENTS.strengths;
  return growthAreas.includes(facet) ? FACET_GROUP_ACCENTS.growthAreas : 'blue';
}
