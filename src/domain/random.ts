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

/** Picks one of `items` with a probability proportional to its weight, which is positive. */
export function pickWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: Random
): Item {
  const totalWeight = items.reduce((sum, item) => sum + getWeight(item), 0);
  const threshold = random() * totalWeight;
  let cumulativeWeight = 0;
  for (const item of items) {
    cumulativeWeight += getWeight(item);
    if (cumulativeWeight >= threshold) return item;
  }
  throw new Error('Cannot pick: items is empty');
}
