import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAutosaver, type Autosaver } from './createAutosaver';
import { hideToast, showRetryToast } from './toast';
import { useAppStateChange } from './useAppStateChange';

/**
 * Debounces `writeValue`, and flushes on unmount and on leaving the foreground.
 * The `writeValue` of the first render is used throughout.
 */
export function useAutosave<Value>(
  writeValue: (value: Value) => Promise<unknown>
): Autosaver<Value> {
  const { t } = useTranslation();
  const [autosaver] = useState(() =>
    createAutosaver({
      writeValue,
      // A toast outlives the editor, so the retry also works after leaving it.
      onFailure: retry =>
        showRetryToast(t('editorDraft.autosaveFailed'), retry),
      onRecovery: hideToast,
    })
  );

  useEffect(() => () => void autosaver.flushWrite(), [autosaver]);
  useAppStateChange(status => {
    if (status !== 'active') void autosaver.flushWrite();
  });

  return autosaver;
}
