const LOCK_TIMEOUT_MS = 60_000;

export interface ClockReading {
  /** Counts while the device sleeps, but the user can set it. */
  wallMs: number;
  /** Cannot be set, but may stop while the device sleeps. */
  monotonicMs: number;
}

/** True if either clock reached the timeout, or if the wall clock moved backward. */
export function hasLockTimedOut(
  start: ClockReading,
  end: ClockReading
): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  return (
    wallElapsedMs < 0 ||
    Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
  );
}
