const INHALE_SECONDS = 4;
const EXHALE_SECONDS = 6;
const CYCLE_SECONDS = INHALE_SECONDS + EXHALE_SECONDS;

export const COOL_DOWN_SECONDS = 60;

export type BreathingStatus = 'ready' | 'running' | 'paused' | 'finished';

export interface BreathPhase {
  name: 'inhale' | 'exhale';
  remainingSeconds: number;
}

export function getBreathPhase(elapsedSeconds: number): BreathPhase {
  const cycleOffset = elapsedSeconds % CYCLE_SECONDS;
  return cycleOffset < INHALE_SECONDS
    ? { name: 'inhale', remainingSeconds: INHALE_SECONDS - cycleOffset }
    : { name: 'exhale', remainingSeconds: CYCLE_SECONDS - cycleOffset };
}

/** Formats whole `seconds` as `m:ss`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
