import type {
  AuthenticationResult,
  DeviceLock,
} from '../../src/services/types';

interface FakeDeviceLock extends DeviceLock {
  /** The results of the next prompts, in order. After these, prompts succeed. */
  queuedResults: AuthenticationResult[];
  promptCount: number;
  isSwitcherProtected: boolean;
}

export function createFakeDeviceLock(
  queuedResults: AuthenticationResult[] = []
): FakeDeviceLock {
  const lock: FakeDeviceLock = {
    queuedResults,
    promptCount: 0,
    isSwitcherProtected: false,
    async authenticateUser() {
      lock.promptCount += 1;
      return lock.queuedResults.shift() ?? 'succeeded';
    },
    enableSwitcherProtection() {
      lock.isSwitcherProtected = true;
      return () => {
        lock.isSwitcherProtected = false;
      };
    },
  };
  return lock;
}
