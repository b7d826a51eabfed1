import type { StartListening } from '../store';

// TODO: placeholder.
export function startCacheCleanupListener(
  _startListening: StartListening
): void {}
