/** Returns a number from 0 inclusive to 1 exclusive, like `Math.random`. */
export type Random = () => number;

/** Returns a copy of `items` in random order. */
export function shuffleItems<Item>(
  items: readonly Item[],
  random: Random
): Item[] {
  return items
    .map(item => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
