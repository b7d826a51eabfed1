import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showRetryToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { IconTile } from './IconTile';
import { InlineError } from './InlineError';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  /** Defaults to a warning that one record will be removed. */
  message?: string;
  /** Defaults to "Delete". */
  confirmLabel?: string;
  /** Defaults to a message that nothing has changed. */
  failureMessage?: string;
  isConfirmDisabled?: boolean;
  /** If it rejects, the sheet stays open with a retry. Otherwise `onClose` follows. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a destructive action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  failureMessage,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const errorMessage = failureMessage ?? t('deleteFailed');
  const isOpenRef = useRef(false);

  function showFailureToast(): void {
    showRetryToast(errorMessage, () => onConfirm().catch(showFailureToast));
  }

  const confirmation = useAction(async () => {
    try {
      await onConfirm();
    } catch (error) {
      // The user can close the sheet while `onConfirm` runs.
      if (!isOpenRef.current) showFailureToast();
      throw error;
    }
    onClose();
  });

  useEffect(() => {
    isOpenRef.current = true;
    return () => {
      isOpenRef.current = false;
    };
  }, []);

  return (
    <Sheet
      title={title}
      leading={<IconTile icon="trash" accent="red" />}
      onClose={onClose}
    >
      <AppText tone="secondary">{message ?? t('deleteWarning')}</AppText>
      {children}
      {confirmation.hasFailed && (
        <InlineError message={errorMessage} onRetry={confirmation.retryTask} />
      )}
      <ButtonRow>
        <Button label={t('cancel')} variant="secondary" onPress={onClose} />
        <Button
          label={confirmLabel ?? t('delete')}
          variant="danger"
          isDisabled={isConfirmDisabled}
          isBusy={confirmation.isRunning}
          onPress={confirmation.runTask}
        />
      </ButtonRow>
    </Sheet>
  );
}
