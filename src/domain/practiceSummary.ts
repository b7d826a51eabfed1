import type { DistortionId } from './distortion';
import type { PracticeAnswer, PracticeAnswerId } from './practiceAttempt';
import type { ClassifiedItem } from './practiceRound';

export interface PracticeMiss {
  /** The page to review: the correct distortion or, for a fair thought, the chosen one. */
  distortionId: DistortionId;
  correctAnswerId: PracticeAnswerId;
  answerId: PracticeAnswerId;
}

export interface RoundSummary {
  questionCount: number;
  correctCount: number;
  grade: 'all' | 'most' | 'few';
  /** The first miss for each page. */
  misses: PracticeMiss[];
}

function getGrade(correctFraction: number): RoundSummary['grade'] {
  if (correctFraction === 1) return 'all';
  return correctFraction > 0.5 ? 'most' : 'few';
}

function listMisses(
  questions: readonly ClassifiedItem[],
  answers: readonly PracticeAnswer[]
): PracticeMiss[] {
  const missesById = new Map<DistortionId, PracticeMiss>();
  for (const { id, correctAnswerId } of questions) {
    const answer = answers.find(({ itemId }) => itemId === id);
    if (!answer || answer.isCorrect) continue;
    const { answerId } = answer;
    const distortionId =
      correctAnswerId === 'undistorted' ? answerId : correctAnswerId;
    if (distortionId === 'undistorted' || missesById.has(distortionId)) {
      continue;
    }
    missesById.set(distortionId, { distortionId, correctAnswerId, answerId });
  }
  return [...missesById.values()];
}

export function summariseRound(
  questions: readonly ClassifiedItem[],
  answers: readonly PracticeAnswer[]
): RoundSummary {
  const correctCount = answers.filter(answer => answer.isCorrect).length;
  return {
    questionCount: questions.length,
    correctCount,
    grade: getGrade(correctCount / questions.length),
    misses: listMisses(questions, answers),
  };
}
