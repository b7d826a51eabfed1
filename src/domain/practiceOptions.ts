import type { Distortion, DistortionId } from './distortion';
import type { PracticeAnswerId } from './practiceAttempt';
import { shuffleItems, type Random } from './shuffle';

interface OptionConstraints {
  requiredIds: readonly PracticeAnswerId[];
  /** Takes precedence over `requiredIds`. */
  excludedIds: readonly DistortionId[];
}

const DISTORTION_OPTION_COUNT = 3;

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map(rest => [
      item,
      ...rest,
    ])
  );
}

function hasLookAlikePair(distortions: readonly Distortion[]): boolean {
  return distortions.some(({ confusedWith }) =>
    distortions.some(({ id }) => id === confusedWith.distortionId)
  );
}

/**
 * Returns three distortions in random order, followed by `undistorted`. Where
 * possible the three include a look-alike pair. The correct answer may be in the
 * pair, be the third or be `undistorted`, so the pair does not identify it.
 */
export function selectOptions(
  distortions: readonly Distortion[],
  { requiredIds, excludedIds }: OptionConstraints,
  random: Random
): PracticeAnswerId[] {
  const allowed = distortions.filter(({ id }) => !excludedIds.includes(id));
  const required = allowed.filter(({ id }) => requiredIds.includes(id));
  const optional = allowed.filter(({ id }) => !requiredIds.includes(id));
  const combinations = shuffleItems(
    listCombinations(optional, DISTORTION_OPTION_COUNT - required.length),
    random
  ).map(distractors => [...required, ...distractors]);

  const selected = combinations.find(hasLookAlikePair) ?? combinations[0];
  if (!selected) {
    throw new Error(`excludedIds [${excludedIds}] leave too few distortions`);
  }
  return [...shuffleItems(selected, random).map(({ id }) => id), 'undistorted'];
}
