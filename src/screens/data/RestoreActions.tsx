import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { InlineError } from '../../components/common/InlineError';
import type { RestoreFlow } from './useRestoreFlow';

/** The footer of the restore screen. */
export function RestoreActions({
  step,
  chooseFile,
  restoreFile,
  leaveScreen,
}: RestoreFlow): ReactNode {
  const { t } = useTranslation(['data', 'common']);

  if (step.name === 'restored') {
    return leaveScreen.hasFailed ? (
      <InlineError
        message={t('restore.finishFailed')}
        onRetry={leaveScreen.retryTask}
      />
    ) : (
      <Button label={t('common:done')} onPress={leaveScreen.runTask} />
    );
  }
  return (
    <>
      {chooseFile.hasFailed && (
        <InlineError
          message={t('restore.pickFailed')}
          onRetry={chooseFile.retryTask}
        />
      )}
      {restoreFile.hasFailed && (
        <InlineError
          message={t('restore.failed')}
          onRetry={restoreFile.retryTask}
        />
      )}
      <ButtonRow>
        <Button
          label={t(`restore.chooseFile.${step.name}`)}
          variant={step.name === 'preview' ? 'secondary' : 'primary'}
          isBusy={chooseFile.isRunning}
          isDisabled={restoreFile.isRunning}
          onPress={chooseFile.runTask}
        />
        {step.name === 'preview' && (
          <Button
            label={t('restore.confirm')}
            isBusy={restoreFile.isRunning}
            isDisabled={chooseFile.isRunning}
            onPress={() => restoreFile.runTask(step.content)}
          />
        )}
      </ButtonRow>
    </>
  );
}
