import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import {
  useBreathing,
  type Breathing,
} from '../../components/sessions/useBreathing';
import type { Session, SessionStep } from '../../domain/path';
import {
  findInvalidStepIndex,
  getStep,
  type PlayerState,
  type SessionRun,
} from '../../domain/sessionRun';
import { LONG_TEXT_LIMIT } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
import { useLimitError } from '../../hooks/useLimitError';
import { useSessionRun } from './useSessionRun';

export interface SessionPlayerOptions {
  session: Session;
  /** Unique to this opening of the player. It becomes the completion's id. */
  runId: string;
  playerState: PlayerState;
  onDiscarded: () => void;
  onFinished: () => void;
}

export interface Player extends SessionRun {
  step: SessionStep;
  isLastStep: boolean;
  /** True from resuming a draft until the first change of step. */
  isResumedStep: boolean;
  /** Why `advanceStep` was refused. The field's own message can be many screens away. */
  answerError: string | undefined;
  hasFinishFailed: boolean;
  breathing: Breathing;
  changeAnswer(answer: string): void;
  goBack(): void;
  /** Moves to the next step or, on the last step, finishes the session. */
  advanceStep(): void;
  discardDraft(): Promise<void>;
}

/** Moves through the steps of a session, validates its answers and finishes it. */
export function useSessionPlayer({
  session,
  runId,
  playerState: { draft },
  onDiscarded,
  onFinished,
}: SessionPlayerOptions): Player {
  const { t } = useTranslation('paths');
  const playHaptic = useHaptics();
  const getLimitError = useLimitError();
  const breathing = useBreathing('ready');
  const run = useSessionRun(session, draft);
  const [isResumedStep, setIsResumedStep] = useState(draft !== null);
  const [answerError, setAnswerError] = useState<string>();
  const { stepIndex, answers } = run.renderedRun;
  const step = getStep(session, stepIndex);
  const isLastStep = stepIndex === session.steps.length - 1;

  const finish = useAction(async () => {
    await run.finishRun(runId);
    playHaptic('success');
    onFinished();
  });

  function goToStep(index: number): void {
    if (index === stepIndex) return;
    Keyboard.dismiss();
    breathing.resetTimer();
    setIsResumedStep(false);
    setAnswerError(undefined);
    run.setStepIndex(index);
    const nextStep = getStep(session, index);
    AccessibilityInfo.announceForAccessibility(
      t('player.stepAnnouncement', {
        position: index + 1,
        total: session.steps.length,
        heading: nextStep.type === 'prompt' ? nextStep.body : nextStep.title,
      })
    );
  }

  function rejectAnswer(index: number): void {
    const answer = run.getLatestRun().answers[getStep(session, index).id];
    const message = getLimitError(answer ?? '', LONG_TEXT_LIMIT);
    goToStep(index);
    setAnswerError(message);
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }

  function advanceStep(): void {
    const invalidStepIndex = findInvalidStepIndex(session, run.getLatestRun());
    if (invalidStepIndex !== null) {
      rejectAnswer(invalidStepIndex);
    } else if (isLastStep) {
      void finish.runTask();
    } else {
      goToStep(stepIndex + 1);
    }
  }

  return {
    stepIndex,
    answers,
    step,
    isLastStep,
    isResumedStep,
    answerError,
    hasFinishFailed: finish.hasFailed && isLastStep,
    breathing,
    changeAnswer(answer) {
      run.setAnswer(step.id, answer);
      if (answerError) setAnswerError(undefined);
    },
    goBack: () => goToStep(stepIndex - 1),
    advanceStep,
    discardDraft: () => run.discardRun().then(onDiscarded),
  };
}
