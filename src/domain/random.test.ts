import { pickWeightedItem, shuffleItems } from './random';

test('shuffleItems orders the items by the values of the random source', () => {
  const values = [0.9, 0.1, 0.5];

  expect(shuffleItems(['a', 'b', 'c'], () => values.shift())).toEqual([
    'b',
    'c',
    'a',
  ]);
});

test.each([
  [0, 'a'],
  [0.24, 'a'],
  [0.26, 'b'],
  [0.99, 'b'],
])(
  'pickWeightedItem maps %d to %s for weights of 1 and 3',
  (value, expected) => {
    const weights = { a: 1, b: 3 };

    expect(
      pickWeightedItem(
        ['a', 'b'],
        item => weights[item],
        () => value
      )
    ).toBe(expected);
  }
);
