import { clampItemIndex } from './assessmentForm';

const ITEMS = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];

test('keeps the index of an answered item', () => {
  const form = { itemIndex: 0, answers: { a: 3, b: 3 } };

  expect(clampItemIndex(ITEMS, form).itemIndex).toBe(0);
});

test('limits the index to the first unanswered item', () => {
  const form = { itemIndex: 2, answers: { a: 3, c: 3, unknown: 3 } };

  expect(clampItemIndex(ITEMS, form).itemIndex).toBe(1);
});

test('limits the index to the last item when all are answered', () => {
  const form = { itemIndex: 99, answers: { a: 3, b: 3, c: 3 } };

  expect(clampItemIndex(ITEMS, form).itemIndex).toBe(2);
});
