import { getDayNumber, type LocalDate } from './localDate';

/** Returns the item at index (day number of `date` + `offset`) mod item count. */
export function getDailyItem<Item>(
  items: readonly Item[],
  date: LocalDate,
  offset = 0
): Item {
  // A negative remainder indexes from the end, which equals the modulus.
  const item = items.at((getDayNumber(date) + offset) % items.length);
  if (item === undefined) {
    throw new Error(`No item for date ${date}: items is empty`);
  }
  return item;
}
