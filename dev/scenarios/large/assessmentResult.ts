import { ASSESSMENT_ITEMS, FACETS } from '../../../src/content/assessment';
import type { AssessmentResult } from '../../../src/domain/assessment';
import { scoreAssessment } from '../../../src/domain/assessmentScoring';
import type { SaveTime } from '../../../src/domain/fieldSchemas';
import { createUuid, pickInteger, type Random } from '../random';

export function createAssessmentResult(
  random: Random,
  { timestamp }: SaveTime
): AssessmentResult {
  const answers = Object.fromEntries(
    ASSESSMENT_ITEMS.map(item => [item.id, pickInteger(random, 1, 5)])
  );
  return {
    id: createUuid(random),
    takenAt: timestamp,
    answers,
    ...scoreAssessment(FACETS, ASSESSMENT_ITEMS, answers),
  };
}
