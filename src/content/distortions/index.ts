import type { Distortion, DistortionId } from '../../domain/distortion';
import type { PracticeAnswerId } from '../../domain/practiceAttempt';
import { findById } from '../findById';
import allOrNothing from './all-or-nothing.json';
import discountingThePositive from './discounting-the-positive.json';
import emotionalReasoning from './emotional-reasoning.json';
import jumpingToConclusions from './jumping-to-conclusions.json';
import labelling from './labelling.json';
import magnificationMinimisation from './magnification-minimisation.json';
import mentalFilter from './mental-filter.json';
import overgeneralisation from './overgeneralisation.json';
import personalisation from './personalisation.json';
import shouldStatements from './should-statements.json';

export const DISTORTIONS = [
  allOrNothing,
  overgeneralisation,
  mentalFilter,
  discountingThePositive,
  jumpingToConclusions,
  magnificationMinimisation,
  emotionalReasoning,
  shouldStatements,
  labelling,
  personalisation,
] as readonly Distortion[];

export function getDistortion(id: DistortionId): Distortion {
  return findById(DISTORTIONS, id);
}

/** Returns what tells two answers apart, if either one's page names the other as its look-alike. */
export function findDifference(
  firstId: PracticeAnswerId,
  secondId: PracticeAnswerId
): string | null {
  if (firstId === 'undistorted' || secondId === 'undistorted') return null;
  const first = getDistortion(firstId).confusedWith;
  const second = getDistortion(secondId).confusedWith;
  if (first.distortionId === secondId) return first.difference;
  return second.distortionId === firstId ? second.difference : null;
}
