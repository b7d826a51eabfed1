import { useEffect, useState } from 'react';

import { hasLockTimedOut, type ClockReading } from '../../domain/lockTimeout';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

/**
 * The app is `concealed` in the background. On return, the system draws it before
 * JavaScript can check the timeout, so the content must be hidden already.
 */
type LockState =
  | { status: 'unlocked' | 'locked' }
  | { status: 'concealed'; since: ClockReading };

interface Lock {
  status: LockState['status'];
  unlockApp(): void;
}

export function useLock(): Lock {
  const { clock, deviceLock } = useServices();
  const { lockEnabled } = useSettings();
  const [state, setState] = useState<LockState>({
    status: lockEnabled ? 'locked' : 'unlocked',
  });

  useAppStateChange(appState => {
    const now = {
      wallMs: clock.getNow().getTime(),
      monotonicMs: performance.now(),
    };
    setState(current => {
      if (
        appState === 'background' &&
        lockEnabled &&
        current.status === 'unlocked'
      ) {
        return { status: 'concealed', since: now };
      }
      if (appState === 'active' && current.status === 'concealed') {
        return {
          status: hasLockTimedOut(current.since, now) ? 'locked' : 'unlocked',
        };
      }
      return current;
    });
  });

  useEffect(() => {
    if (!lockEnabled) return undefined;
    function setProtection(isEnabled: boolean): void {
      // Rejects on Android if the activity is gone, which leaves nothing to hide.
      deviceLock.setSwitcherProtection(isEnabled).catch(() => undefined);
    }
    setProtection(true);
    return () => setProtection(false);
  }, [deviceLock, lockEnabled]);

  return {
    status: state.status,
    unlockApp: () => setState({ status: 'unlocked' }),
  };
}
