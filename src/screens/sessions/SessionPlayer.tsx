import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DraftNotice } from '../../components/common/DraftNotice';
import { FieldError } from '../../components/common/FieldError';
import { InlineError } from '../../components/common/InlineError';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { StepHeader } from '../../components/common/StepHeader';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { PlayerButtons } from '../../components/sessions/PlayerButtons';
import { PATH_ACCENTS } from '../../theme/accents';
import { DURATIONS, SPACING } from '../../theme/layout';
import { CurrentStep } from './CurrentStep';
import { usePathActivation } from './usePathActivation';
import {
  useSessionPlayer,
  type SessionPlayerOptions,
} from './useSessionPlayer';

export function SessionPlayer(props: SessionPlayerOptions): ReactNode {
  const { session, playerState } = props;
  const { t } = useTranslation();
  const player = useSessionPlayer(props);
  // A session has at most one thought record step. Its id outlives a change of step.
  const [thoughtRecordId] = useState(randomUUID);
  usePathActivation(session.pathId);
  const { step, stepIndex } = player;
  const isBreathingStep = step.type === 'breathing';
  const accent = isBreathingStep ? 'teal' : PATH_ACCENTS[session.pathId];

  const footer = (
    <>
      {player.answerError && <FieldError message={player.answerError} />}
      {player.hasFinishFailed && (
        <InlineError message={t('saveFailed')} onRetry={player.advanceStep} />
      )}
      <DoubleTapGuard actionKey={step.id}>
        <PlayerButtons
          isFirstStep={stepIndex === 0}
          isLastStep={player.isLastStep}
          breathing={isBreathingStep ? player.breathing : null}
          onBack={player.goBack}
          onContinue={player.advanceStep}
        />
      </DoubleTapGuard>
    </>
  );

  return (
    <Screen
      accent={accent}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={session.steps.length}
          accent={accent}
        />
      }
      footer={footer}
    >
      <ScreenScrollView key={step.id}>
        {player.isResumedStep && (
          <DraftNotice onDiscard={player.discardDraft} />
        )}
        <Animated.View
          entering={FadeIn.duration(DURATIONS.medium)}
          style={styles.step}
        >
          <CurrentStep
            session={session}
            player={player}
            storedAnswers={playerState.storedAnswers}
            thoughtRecordId={thoughtRecordId}
          />
        </Animated.View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.md },
});
