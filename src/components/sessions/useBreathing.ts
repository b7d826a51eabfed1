import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { BreathingStatus } from '../../domain/breathing';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useHaptics } from '../../hooks/useHaptics';

export interface Breathing {
  status: BreathingStatus;
  /** Changes on each restart. The timer library resets only when its `key` changes. */
  timerKey: number;
  /** Starts, resumes or, once finished, restarts. */
  startTimer(): void;
  pauseTimer(): void;
  finishTimer(): void;
  resetTimer(): void;
}

function pauseIfRunning(status: BreathingStatus): BreathingStatus {
  return status === 'running' ? 'paused' : status;
}

/** The state of a breathing timer. It pauses when the app or the screen loses focus. */
export function useBreathing(initialStatus: 'ready' | 'running'): Breathing {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const [status, setStatus] = useState<BreathingStatus>(initialStatus);
  const [timerKey, setTimerKey] = useState(0);

  useEffect(
    () => navigation.addListener('blur', () => setStatus(pauseIfRunning)),
    [navigation]
  );
  useAppStateChange(appStatus => {
    if (appStatus !== 'active') setStatus(pauseIfRunning);
  });

  return {
    status,
    timerKey,
    startTimer() {
      if (status === 'finished') setTimerKey(timerKey + 1);
      setStatus('running');
    },
    pauseTimer: () => setStatus(pauseIfRunning),
    finishTimer() {
      playHaptic('success');
      setStatus('finished');
    },
    resetTimer() {
      setTimerKey(timerKey + 1);
      setStatus(initialStatus);
    },
  };
}
