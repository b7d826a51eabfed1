import type { Distortion, DistortionId } from './distortion';
import type { PracticeAnswerId } from './practiceAttempt';
import { pickWeightedItem, shuffleItems, type Random } from './random';

interface OptionConstraints {
  requiredIds: readonly PracticeAnswerId[];
  /** Takes precedence over `requiredIds`. */
  excludedIds: readonly DistortionId[];
}

interface Candidate {
  id: DistortionId;
  lookAlikeId: DistortionId;
  weight: number;
}

const DISTORTION_OPTION_COUNT = 3;

/**
 * A label that is defensible for most items is seldom a wrong option, so it would
 * usually be correct when offered. Its weight compensates for that.
 */
function listCandidates(distortions: readonly Distortion[]): Candidate[] {
  const items = distortions.flatMap(distortion => distortion.practiceItems);
  return distortions.map(({ id, confusedWith }) => {
    const eligibleItems = items.filter(
      item => !item.defensibleIds.includes(id)
    );
    return {
      id,
      lookAlikeId: confusedWith.distortionId,
      weight: items.length / eligibleItems.length,
    };
  });
}

function listCombinations<Item>(items: Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map(rest => [
      item,
      ...rest,
    ])
  );
}

function hasLookAlikePair(candidates: readonly Candidate[]): boolean {
  return candidates.some(({ lookAlikeId }) =>
    candidates.some(({ id }) => id === lookAlikeId)
  );
}

function multiplyWeights(candidates: readonly Candidate[]): number {
  return candidates.reduce((product, { weight }) => product * weight, 1);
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
  const allowed = listCandidates(distortions).filter(
    ({ id }) => !excludedIds.includes(id)
  );
  const required = allowed.filter(({ id }) => requiredIds.includes(id));
  const optional = allowed.filter(({ id }) => !requiredIds.includes(id));
  const combinations = listCombinations(
    optional,
    DISTORTION_OPTION_COUNT - required.length
  ).map(distractors => [...required, ...distractors]);
  const pairedCombinations = combinations.filter(hasLookAlikePair);

  const selected = pickWeightedItem(
    pairedCombinations.length > 0 ? pairedCombinations : combinations,
    multiplyWeights,
    random
  );
  return [...shuffleItems(selected, random).map(({ id }) => id), 'undistorted'];
}
