import { appActivated } from '../lifecycleActions';
import type { StartListening } from '../store';

// On Android, the receiving app can read an export after the share resolves.
const EXPORT_RETENTION_MS = 60 * 60_000;

export function startCacheCleanupListener(
  startListening: StartListening
): void {
  startListening({
    actionCreator: appActivated,
    effect: (_action, { extra: { fileTransfer } }) =>
      // The next activation retries a failed cleanup.
      fileTransfer
        .deleteCachedFiles(EXPORT_RETENTION_MS)
        .catch(() => undefined),
  });
}
