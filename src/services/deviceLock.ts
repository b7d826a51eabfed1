import type { DeviceLock } from './types';

// TODO: placeholder.
export const deviceLock = {} as DeviceLock;
