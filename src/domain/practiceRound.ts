import type { Distortion, PracticeItem } from './distortion';
import type { PracticeAnswerId } from './practiceAttempt';
import { prioritiseItems, type PracticeHistory } from './practiceHistory';
import { selectOptions } from './practiceOptions';
import { shuffleItems, type Random } from './random';

export interface ClassifiedItem extends PracticeItem {
  correctAnswerId: PracticeAnswerId;
}

export interface PracticeQuestion extends ClassifiedItem {
  optionIds: PracticeAnswerId[];
}

interface RoundRequest {
  items: readonly ClassifiedItem[];
  distortions: readonly Distortion[];
  history: PracticeHistory;
  /** The distortion whose page started the round. */
  focus: Distortion | undefined;
}

const ROUND_LENGTH = 5;

function selectItems(
  orderedItems: readonly ClassifiedItem[],
  focus: Distortion | undefined
): ClassifiedItem[] {
  if (!focus) return orderedItems.slice(0, ROUND_LENGTH);
  const itemCounts: [PracticeAnswerId, number][] = [
    [focus.id, ROUND_LENGTH - 2],
    [focus.confusedWith.distortionId, 1],
    ['undistorted', 1],
  ];
  return itemCounts.flatMap(([answerId, itemCount]) =>
    orderedItems
      .filter(item => item.correctAnswerId === answerId)
      .slice(0, itemCount)
  );
}

export function createRound(
  { items, distortions, history, focus }: RoundRequest,
  random: Random
): PracticeQuestion[] {
  const roundItems = selectItems(
    prioritiseItems(items, history, random),
    focus
  );
  // If `focus` were offered only for its own items, its presence would be the answer.
  const focusIds = focus ? [focus.id] : [];
  return shuffleItems(roundItems, random).map(item => {
    const constraints = {
      requiredIds: [item.correctAnswerId, ...focusIds],
      excludedIds: item.defensibleIds,
    };
    const optionIds = selectOptions(distortions, constraints, random);
    return { ...item, optionIds };
  });
}
