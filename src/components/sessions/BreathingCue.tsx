import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  formatCountdown,
  type BreathingStatus,
  type BreathPhase,
} from '../../domain/breathing';
import { useHaptics } from '../../hooks/useHaptics';
import { AppText } from '../common/AppText';

interface Props {
  status: BreathingStatus;
  phaseName: BreathPhase['name'];
  remainingSeconds: number;
}

/** The instruction and countdown. Each phase also has an announcement and a haptic. */
export function BreathingCue({
  status,
  phaseName,
  remainingSeconds,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const playHaptic = useHaptics();
  const cue = t(`breathing.cue.${status === 'running' ? phaseName : status}`);

  const signalCue = useEffectEvent(() => {
    if (status === 'ready' || status === 'paused') return;
    AccessibilityInfo.announceForAccessibility(cue);
    if (status === 'running') playHaptic('selection');
  });
  useEffect(() => signalCue(), [cue]);

  return (
    <View>
      <AppText variant="heading" isCentered>
        {cue}
      </AppText>
      {status !== 'finished' && (
        <AppText
          role="timer"
          aria-label={t('breathing.remaining', { count: remainingSeconds })}
          variant="bodySemibold"
          isCentered
          style={styles.countdown}
        >
          {formatCountdown(remainingSeconds)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
