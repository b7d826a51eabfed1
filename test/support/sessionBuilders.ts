import { buildSessionCompletion, TODAY } from './builders';

export function buildSessionDraft(overrides = {}) {
  return {
    sessionId: 'anger-1',
    stepIndex: 1,
    answers: {},
    updatedAt: `${TODAY}T10:00:00.000Z`,
    ...overrides,
  };
}

/** Completes the sessions `orders` of the anger path on consecutive days from 1 January. */
export function buildAngerCompletions(orders) {
  return orders.map((order, index) =>
    buildSessionCompletion({
      sessionId: `anger-${order}`,
      localDate: `2027-01-0${index + 1}`,
    })
  );
}
