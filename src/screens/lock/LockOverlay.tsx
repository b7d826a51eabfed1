import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useServices } from '../../hooks/useServices';
import { LockHelpScreen } from './LockHelpScreen';
import { LockScreen } from './LockScreen';

interface Props {
  /** Prompts once without a press on "Unlock". A change to false cancels that prompt. */
  shouldPrompt: boolean;
  onUnlock: () => void;
}

export function LockOverlay({ shouldPrompt, onUnlock }: Props): ReactNode {
  const { t } = useTranslation('lock');
  const { deviceLock } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const [hasPromptFailed, setHasPromptFailed] = useState(false);

  const authentication = useAction(async (signal?: AbortSignal) => {
    const result = await deviceLock.authenticateUser(t('unlockPrompt'), signal);
    setHasPromptFailed(result === 'failed');
    if (result === 'failed') {
      AccessibilityInfo.announceForAccessibility(t('unlockFailed'));
    }
    // With no passcode no prompt can succeed, and the data would be out of reach.
    if (result === 'unavailable') showToast(t('openedWithoutPasscode'));
    if (result === 'succeeded' || result === 'unavailable') onUnlock();
  });

  const showPrompt = useEffectEvent(authentication.runTask);
  useEffect(() => {
    if (!shouldPrompt) return undefined;
    const controller = new AbortController();
    void showPrompt(controller.signal);
    return () => controller.abort();
  }, [shouldPrompt]);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useAndroidBack(() => {
    if (isHelpOpen) setIsHelpOpen(false);
    else BackHandler.exitApp();
  });

  if (isHelpOpen) {
    return <LockHelpScreen onClose={() => setIsHelpOpen(false)} />;
  }
  return (
    <LockScreen
      hasPromptFailed={hasPromptFailed}
      onUnlock={authentication.runTask}
      onOpenHelp={() => setIsHelpOpen(true)}
    />
  );
}
