import type { AssessmentItem, Facet } from '../domain/assessment';
import assessmentItems from './assessmentItems.json';
import facets from './facets.json';

export const FACETS = facets as readonly Facet[];

/** In presentation order. */
export const ASSESSMENT_ITEMS = assessmentItems as readonly AssessmentItem[];
