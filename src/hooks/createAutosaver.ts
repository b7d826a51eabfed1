const DEBOUNCE_MS = 400;

// Bounds what a crash can lose during uninterrupted typing.
const MAX_WAIT_MS = 3_000;

export interface Autosaver<Value> {
  scheduleWrite(value: Value): void;
  /** Writes the scheduled value now. Never rejects. */
  flushWrite(): Promise<void>;
  /**
   * Runs `task`, which saves, deletes or discards the record, and stops
   * autosaving so that no late write recreates the draft. Autosaving resumes if
   * `task` fails.
   */
  finishEditing<Result>(task: () => Promise<Result>): Promise<Result>;
}

interface Callbacks<Value> {
  writeValue(value: Value): Promise<unknown>;
  onFailure(retry: () => Promise<void>): void;
  /** Called on the first successful write or `finishEditing` after a failure. */
  onRecovery(): void;
}

export function createAutosaver<Value>({
  writeValue,
  onFailure,
  onRecovery,
}: Callbacks<Value>): Autosaver<Value> {
  let unwrittenChange: { value: Value } | null = null;
  let isStopped = false;
  let hasFailed = false;
  let debounceTimeout: ReturnType<typeof setTimeout> | undefined;
  let maxWaitTimeout: ReturnType<typeof setTimeout> | undefined;

  async function flushWrite(): Promise<void> {
    clearTimeout(debounceTimeout);
    clearTimeout(maxWaitTimeout);
    maxWaitTimeout = undefined;
    const change = unwrittenChange;
    if (!change || isStopped) return;
    try {
      await writeValue(change.value);
      if (unwrittenChange === change) unwrittenChange = null;
      if (hasFailed) onRecovery();
      hasFailed = false;
    } catch {
      hasFailed = true;
      onFailure(flushWrite);
    }
  }

  return {
    flushWrite,
    scheduleWrite(value) {
      unwrittenChange = { value };
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(flushWrite, DEBOUNCE_MS);
      maxWaitTimeout ??= setTimeout(flushWrite, MAX_WAIT_MS);
    },
    async finishEditing(task) {
      isStopped = true;
      try {
        const result = await task();
        if (hasFailed) onRecovery();
        return result;
      } catch (error) {
        isStopped = false;
        void flushWrite();
        throw error;
      }
    },
  };
}
