import { getPracticeProgress, prioritiseItems } from './practiceHistory';

const ITEMS = ['a', 'b', 'c', 'd'].map(id => ({ id }));

/** `results` maps each item id to `isCorrect`, least recent first. */
function buildHistory(results) {
  return Object.entries(results).map(([itemId, isCorrect]) => ({
    itemId,
    isCorrect,
  }));
}

function getOrderedIds(results) {
  const items = prioritiseItems(ITEMS, buildHistory(results), () => 0);
  return items.map(item => item.id);
}

test('puts a missed item before unseen ones', () => {
  expect(getOrderedIds({ c: false })).toEqual(['c', 'a', 'b', 'd']);
});

test('puts unseen items before a mastered one', () => {
  expect(getOrderedIds({ a: true })).toEqual(['b', 'c', 'd', 'a']);
});

test('puts only the two oldest misses before unseen items', () => {
  const ids = getOrderedIds({ d: false, c: false, b: false });

  expect(ids).toEqual(['d', 'c', 'a', 'b']);
});

test('puts every missed item before a mastered one', () => {
  const ids = getOrderedIds({ a: true, b: false, c: false, d: false });

  expect(ids).toEqual(['b', 'c', 'd', 'a']);
});

test('repeats the least recently mastered item first', () => {
  const ids = getOrderedIds({ c: true, a: true, d: true, b: true });

  expect(ids).toEqual(['c', 'a', 'd', 'b']);
});

test('ignores an attempt at an item that is not bundled', () => {
  expect(getOrderedIds({ unknown: false })).toEqual(['a', 'b', 'c', 'd']);
});

test('counts the mastered and missed among the given items', () => {
  const history = buildHistory({ a: true, b: true, c: false, other: true });

  expect(getPracticeProgress(ITEMS, history)).toEqual({
    itemCount: 4,
    masteredCount: 2,
    missedCount: 1,
  });
});
