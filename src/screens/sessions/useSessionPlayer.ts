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
import { useAction } from '../../hooks/useAction';
import { useHaptics } from '../../hooks/useHaptics';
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
  isAnswerRejected: boolean;
  hasFinishFailed: boolean;
  breathing: Breathing;
  changeAnswer(answer: string): void;
  goBack(): void;
  /** Moves to the next step or, on the last step, finishes the session. */
  goForward(): void;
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
  const breathing = useBreathing('ready');
  const run = useSessionRun(session, draft);
  const [isResumedStep, setIsResumedStep] = useState(draft !== null);
  const [isAnswerRejected, setIsAnswerRejected] = useState(false);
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
    breathing.reset();
    setIsResumedStep(false);
    setIsAnswerRejected(false);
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

  function goForward(): void {
    const invalidStepIndex = findInvalidStepIndex(session, run.getLatestRun());
    if (invalidStepIndex !== null) {
      goToStep(invalidStepIndex);
      setIsAnswerRejected(true);
      AccessibilityInfo.announceForAccessibility(t('player.answerTooLong'));
    } else if (isLastStep) {
      void finish.run();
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
    isAnswerRejected,
    hasFinishFailed: finish.hasFailed && isLastStep,
    breathing,
    changeAnswer(answer) {
      run.setAnswer(step.id, answer);
      if (isAnswerRejected) setIsAnswerRejected(false);
    },
    goBack: () => goToStep(stepIndex - 1),
    goForward,
    discardDraft: () => run.discardRun().then(onDiscarded),
  };
}
