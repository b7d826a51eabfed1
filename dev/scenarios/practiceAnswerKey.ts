import { DISTORTIONS } from '../../src/content/distortions';
import undistortedThoughts from '../../src/content/undistortedThoughts.json';
import type { PracticeAttempt } from '../../src/domain/practiceAttempt';

interface AnswerKeyEntry {
  /** The id of the practice item. */
  id: string;
  correctAnswerId: PracticeAttempt['answerId'];
}

export const PRACTICE_ANSWER_KEY: readonly AnswerKeyEntry[] = [
  ...DISTORTIONS.flatMap(distortion =>
    distortion.practiceItems.map(({ id }) => ({
      id,
      correctAnswerId: distortion.id,
    }))
  ),
  ...undistortedThoughts.map(({ id }) => ({
    id,
    correctAnswerId: 'undistorted' as const,
  })),
];
