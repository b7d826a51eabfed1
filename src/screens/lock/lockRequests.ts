const listeners = new Set<() => void>();

/** Locks the running app, with no prompt, from another React root. Does nothing if the lock is off. */
export function requestLock(): void {
  for (const listener of listeners) listener();
}

/** Returns the function that unsubscribes `listener`. */
export function subscribeToLockRequests(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
