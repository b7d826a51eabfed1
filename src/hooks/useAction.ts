import { useRef, useState } from 'react';

export interface Action<Arguments extends unknown[] = []> {
  /** Never rejects. A call during a run is ignored, so a double tap acts once. */
  runTask(...taskArguments: Arguments): Promise<void>;
  /** Runs the task again with the arguments of the failed run. */
  retryTask(): Promise<void>;
  isRunning: boolean;
  hasFailed: boolean;
}

/** Tracks a user-initiated `task` that can fail, such as a save. */
export function useAction<Arguments extends unknown[]>(
  task: (...taskArguments: Arguments) => Promise<unknown>
): Action<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [failedArguments, setFailedArguments] = useState<Arguments | null>(
    null
  );

  async function runTask(...taskArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setFailedArguments(null);
    try {
      await task(...taskArguments);
    } catch {
      setFailedArguments(taskArguments);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  async function retryTask(): Promise<void> {
    if (failedArguments) await runTask(...failedArguments);
  }

  return { runTask, retryTask, isRunning, hasFailed: failedArguments !== null };
}
