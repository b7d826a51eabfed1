import { getPath } from '../content/paths';
import {
  findLatestCompletedSession,
  getPathProgress,
  getSessionOutcome,
  getSessionStatus,
  shouldActivatePath,
} from './pathProgress';

const anger = getPath('anger');
const anxiety = getPath('anxiety');
const ALL_ORDERS = [1, 2, 3, 4, 5, 6, 7];

/** Completes the sessions `orders` on consecutive days. */
function buildCompletedSessions(orders, pathId = 'anger') {
  return Object.fromEntries(
    orders.map((order, index) => {
      const localDate = `2027-01-0${index + 1}`;
      return [
        `${pathId}-${order}`,
        { completedAt: `${localDate}T09:00:00.000Z`, localDate },
      ];
    })
  );
}

function getAngerProgress(orders) {
  return getPathProgress(anger, buildCompletedSessions(orders));
}

describe('getPathProgress', () => {
  test.each([
    [[], 0],
    [[1], 14],
    [[2, 5, 6], 43],
    [ALL_ORDERS, 100],
  ])('gives sessions %j a percentage of %d', (orders, percentage) => {
    expect(getAngerProgress(orders).percentage).toBe(percentage);
  });

  test('takes the first session that is not completed as the next', () => {
    expect(getAngerProgress([1, 3, 4]).nextSession.id).toBe('anger-2');
  });

  test('has no next session on a finished path', () => {
    expect(getAngerProgress(ALL_ORDERS).nextSession).toBeNull();
  });

  test('ignores a session id that the path lacks', () => {
    expect(getAngerProgress([8]).completedCount).toBe(0);
  });
});

test('derives each status from completions in any order', () => {
  const progress = getAngerProgress([1, 4]);

  expect(
    anger.sessions.map(session => getSessionStatus(session, progress))
  ).toEqual([
    'completed',
    'next',
    'locked',
    'completed',
    'available',
    'locked',
    'locked',
  ]);
});

describe('findLatestCompletedSession', () => {
  test('compares completion times, not session order', () => {
    const completedSessions = buildCompletedSessions([5, 2]);

    expect(findLatestCompletedSession(anger, completedSessions).id).toBe(
      'anger-2'
    );
  });

  test('ignores other paths', () => {
    expect(
      findLatestCompletedSession(anxiety, buildCompletedSessions([1]))
    ).toBeNull();
  });
});

describe('shouldActivatePath', () => {
  test('is true when no path is active', () => {
    expect(shouldActivatePath(anxiety, null, {})).toBe(true);
  });

  test('is false while the active path has a next session', () => {
    expect(shouldActivatePath(anxiety, anger, {})).toBe(false);
  });

  test('is true when the active path is finished', () => {
    const completedSessions = buildCompletedSessions(ALL_ORDERS);

    expect(shouldActivatePath(anxiety, anger, completedSessions)).toBe(true);
  });

  test('is false when both paths are finished', () => {
    const completedSessions = {
      ...buildCompletedSessions(ALL_ORDERS),
      ...buildCompletedSessions(ALL_ORDERS, 'anxiety'),
    };

    expect(shouldActivatePath(anxiety, anger, completedSessions)).toBe(false);
  });
});

test.each([
  [[7], false, 'sessionCompleted'],
  [ALL_ORDERS, false, 'pathFinished'],
  [ALL_ORDERS, true, 'sessionRepeated'],
])(
  'with sessions %j and isRepeat %s the outcome is %s',
  (orders, isRepeat, outcome) => {
    expect(getSessionOutcome(getAngerProgress(orders), isRepeat)).toBe(outcome);
  }
);
