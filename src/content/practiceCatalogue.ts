import type { PracticeItem } from '../domain/distortion';
import type { ClassifiedItem } from '../domain/practiceRound';
import { DISTORTIONS } from './distortions';
import undistortedThoughts from './undistortedThoughts.json';

export const PRACTICE_ITEMS: readonly ClassifiedItem[] = [
  ...DISTORTIONS.flatMap(({ id, practiceItems }) =>
    practiceItems.map(item => ({ ...item, correctAnswerId: id }))
  ),
  ...(undistortedThoughts as PracticeItem[]).map(item => ({
    ...item,
    correctAnswerId: 'undistorted' as const,
  })),
];
