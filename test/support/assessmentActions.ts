import { fireEvent, screen } from '@testing-library/react-native';

import { ASSESSMENT_ITEMS } from '../../src/content/assessment';
import { advanceTime } from './settleApp';

// Longer than the delay before the next statement.
const ADVANCE_MS = 400;

export async function rateStatement(label) {
  fireEvent.press(screen.getByLabelText(label));
  await advanceTime(ADVANCE_MS);
}

/** A draft whose first `answeredCount` items are rated 3. */
export function buildAssessmentDraft(answeredCount) {
  const items = ASSESSMENT_ITEMS.slice(0, answeredCount);
  return {
    editorType: 'assessment',
    recordId: 'unfinished-assessment',
    updatedAt: '2027-01-08T09:00:00.000Z',
    form: {
      itemIndex: Math.min(answeredCount, ASSESSMENT_ITEMS.length - 1),
      answers: Object.fromEntries(items.map(item => [item.id, 3])),
    },
  };
}
