import type { PracticeAttempt } from './practiceAttempt';
import { shuffleItems, type Random } from './random';

/** The latest attempt at each attempted item, least recent first. */
export type PracticeHistory = Pick<PracticeAttempt, 'itemId' | 'isCorrect'>[];

export interface PracticeProgress {
  itemCount: number;
  masteredCount: number;
  missedCount: number;
}

type ItemGroups<Item> = Record<'unseen' | 'missed' | 'mastered', Item[]>;

// Without a limit, a round of five misses would be followed by the same five.
const MISSED_ITEM_LIMIT = 2;

/** The latest attempt decides between missed and mastered. Both keep the order of `history`. */
function groupItems<Item extends { id: string }>(
  items: readonly Item[],
  history: PracticeHistory
): ItemGroups<Item> {
  const unseenById = new Map(items.map(item => [item.id, item]));
  const missed: Item[] = [];
  const mastered: Item[] = [];
  for (const { itemId, isCorrect } of history) {
    const item = unseenById.get(itemId);
    if (item) (isCorrect ? mastered : missed).push(item);
    unseenById.delete(itemId);
  }
  return { unseen: [...unseenById.values()], missed, mastered };
}

export function getPracticeProgress(
  items: readonly { id: string }[],
  history: PracticeHistory
): PracticeProgress {
  const { missed, mastered } = groupItems(items, history);
  return {
    itemCount: items.length,
    masteredCount: mastered.length,
    missedCount: missed.length,
  };
}

/** Orders `items` for practice: two missed ones, the unseen, the other missed, the mastered. */
export function prioritiseItems<Item extends { id: string }>(
  items: readonly Item[],
  history: PracticeHistory,
  random: Random
): Item[] {
  const { unseen, missed, mastered } = groupItems(items, history);
  return [
    ...missed.slice(0, MISSED_ITEM_LIMIT),
    ...shuffleItems(unseen, random),
    ...missed.slice(MISSED_ITEM_LIMIT),
    ...mastered,
  ];
}
