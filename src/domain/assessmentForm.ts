import type { AssessmentForm, AssessmentItem } from './assessment';

export const EMPTY_ASSESSMENT_FORM: AssessmentForm = {
  itemIndex: 0,
  answers: {},
};

/**
 * Limits `itemIndex` to the first unanswered item, or to the last item if all are
 * answered. A restored draft can hold any index.
 */
export function clampItemIndex(
  items: readonly AssessmentItem[],
  { itemIndex, answers }: AssessmentForm
): AssessmentForm {
  const unansweredIndex = items.findIndex(({ id }) => !(id in answers));
  const maxIndex = unansweredIndex === -1 ? items.length - 1 : unansweredIndex;
  return { itemIndex: Math.min(itemIndex, maxIndex), answers };
}
