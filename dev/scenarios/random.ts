import type { Random } from '../../src/domain/random';

export type { Random };

const MULTIPLIER = 48_271;
const MODULUS = 2 ** 31 - 1;
const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Creates a Lehmer generator. `seed` is a positive integer below `MODULUS`. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Both `minimum` and `maximum` are inclusive. */
export function pickInteger(
  random: Random,
  minimum: number,
  maximum: number
): number {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickBoolean(random: Random, probability: number): boolean {
  return random() < probability;
}

export function pickItem<Item>(random: Random, items: readonly Item[]): Item {
  const item = items[pickInteger(random, 0, items.length - 1)];
  if (item === undefined) throw new Error('Cannot pick: items is empty');
  return item;
}

/** Returns at least one item and at most `maximumCount`. */
export function pickDistinctItems<Item>(
  random: Random,
  items: readonly Item[],
  maximumCount: number
): Item[] {
  const length = pickInteger(random, 1, maximumCount);
  return [...new Set(Array.from({ length }, () => pickItem(random, items)))];
}

export function createUuid(random: Random): string {
  return UUID_TEMPLATE.replace(/x/g, () =>
    pickInteger(random, 0, 15).toString(16)
  );
}
