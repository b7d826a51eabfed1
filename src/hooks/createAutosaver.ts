const DEBOUNCE_MS = 400;

// Bounds what a crash can lose during uninterrupted typing.
const MAX_WAIT_MS = 3_000;

export interface Autosaver<Value> {
  schedule(value: Value): void;
  /** Writes the scheduled value now. Never rejects. */
  flush(): Promise<void>;
  /**
   * Runs `task`, which saves, deletes or discards the record, and stops
   * autosaving so that no late write recreates the draft. Autosaving resumes if
   * `task` fails.
   */
  finish<Result>(task: () => Promise<Result>): Promise<Result>;
}

interface Callbacks<Value> {
  writeValue(value: Value): Promise<unknown>;
  onFailure(retry: () => Promise<void>): void;
  /** Called on the first successful write or `finish` after a failure. */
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

  async function flush(): Promise<void> {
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
      onFailure(flush);
    }
  }

  return {
    flush,
    schedule(value) {
      unwrittenChange = { value };
      clearTimeout(debounceTimeout);
      debounceTimeout = setTimeout(flush, DEBOUNCE_MS);
      maxWaitTimeout ??= setTimeout(flush, MAX_WAIT_MS);
    },
    async finish(task) {
      isStopped = true;
      try {
        const result = await task();
        if (hasFailed) onRecovery();
        return result;
      } catch (error) {
        isStopped = false;
        void flush();
        throw error;
      }
    },
  };
}
