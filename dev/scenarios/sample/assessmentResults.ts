import { ASSESSMENT_ITEMS, FACETS } from '../../../src/content/assessment';
import type { AssessmentResult } from '../../../src/domain/assessment';
import { scoreAssessment } from '../../../src/domain/assessmentScoring';
import { resolveSaveTime, type ScenarioContext } from '../context';
import { createUuid } from '../random';
import assessments from './data/assessments.json';

export function createAssessmentResults(
  context: ScenarioContext
): AssessmentResult[] {
  return assessments.map(assessment => ({
    id: createUuid(context.random),
    takenAt: resolveSaveTime(context, assessment).timestamp,
    answers: { ...assessment.answers },
    ...scoreAssessment(FACETS, ASSESSMENT_ITEMS, assessment.answers),
  }));
}
