import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../hooks/toast';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { IconButton } from '../common/IconButton';

interface Props {
  /** Called after confirmation. If it rejects, the sheet offers a retry. */
  onDelete: () => Promise<void>;
}

export function DeleteRecordButton({ onDelete }: Props): ReactNode {
  const { t } = useTranslation('thoughts');
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    await onDelete();
    showToast(t('deletion.done'));
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.title')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
