import { useEffect } from 'react';

import { useAppDispatch } from '../store/hooks';
import { appActivated } from '../store/lifecycleActions';
import { clockRead, readLocalTime } from '../store/localTimeSlice';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/** Keeps the store's local time current, and dispatches `appActivated`. */
export function useAppLifecycle(): void {
  const { clock } = useServices();
  const dispatch = useAppDispatch();

  // Reading on each minute boundary catches midnight in every zone, on days of any length.
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function readClock(): void {
      dispatch(clockRead(readLocalTime(clock)));
      const elapsedMs = clock.getNow().getTime() % MINUTE_MS;
      timeout = setTimeout(readClock, MINUTE_MS - elapsedMs);
    }
    readClock();
    dispatch(appActivated());
    return () => clearTimeout(timeout);
  }, [clock, dispatch]);

  useAppStateChange(status => {
    if (status !== 'active') return;
    dispatch(clockRead(readLocalTime(clock)));
    dispatch(appActivated());
  });
}
