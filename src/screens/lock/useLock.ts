import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { hasLockTimedOut, type ClockReading } from '../../domain/lockTimeout';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { subscribeToLockRequests } from './lockRequests';

/**
 * The app is `concealed` in the background. On return, the system draws it before
 * JavaScript can check the timeout, so the content must be hidden already.
 */
type LockState =
  | { status: 'unlocked' }
  | { status: 'concealed'; since: ClockReading }
  | { status: 'locked'; shouldPrompt: boolean };

const UNLOCKED: LockState = { status: 'unlocked' };
const LOCKED: LockState = { status: 'locked', shouldPrompt: true };

interface Lock {
  state: LockState;
  unlockApp(): void;
}

export function useLock(): Lock {
  const { clock, deviceLock } = useServices();
  const { lockEnabled } = useSettings();
  const [state, setState] = useState(lockEnabled ? LOCKED : UNLOCKED);

  function readClocks(): ClockReading {
    return { wallMs: clock.getNow().getTime(), monotonicMs: performance.now() };
  }

  useAppStateChange(appState => {
    const now = readClocks();
    setState(current => {
      if (
        appState === 'background' &&
        lockEnabled &&
        current.status === 'unlocked'
      ) {
        return { status: 'concealed', since: now };
      }
      if (appState === 'active' && current.status === 'concealed') {
        return hasLockTimedOut(current.since, now) ? LOCKED : UNLOCKED;
      }
      return current;
    });
  });

  useEffect(() => {
    if (!lockEnabled) return undefined;
    return subscribeToLockRequests(() =>
      setState({ status: 'locked', shouldPrompt: false })
    );
  }, [lockEnabled]);

  useEffect(() => {
    if (!lockEnabled) return undefined;
    return deviceLock.enableSwitcherProtection();
  }, [deviceLock, lockEnabled]);

  function unlockApp(): void {
    // A prompt's result can arrive after the `background` event.
    setState(
      AppState.currentState === 'background'
        ? { status: 'concealed', since: readClocks() }
        : UNLOCKED
    );
  }

  return { state, unlockApp };
}
