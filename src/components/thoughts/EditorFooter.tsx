import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThoughtRecordStatus } from '../../domain/thoughtRecord';
import type { Action } from '../../hooks/useAction';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { InlineError } from '../common/InlineError';

interface Props {
  /** A complete record cannot become a draft, which would remove its streak day. */
  isComplete: boolean;
  save: Action<[ThoughtRecordStatus]>;
}

export function EditorFooter({ isComplete, save }: Props): ReactNode {
  const { t } = useTranslation(['thoughts', 'common']);
  return (
    <>
      {save.hasFailed && (
        <InlineError
          message={t('common:saveFailed')}
          onRetry={save.retryTask}
        />
      )}
      <ButtonRow>
        {!isComplete && (
          <Button
            label={t('editor.saveDraft')}
            variant="secondary"
            onPress={() => save.runTask('draft')}
          />
        )}
        <Button
          label={t(isComplete ? 'editor.save' : 'editor.complete')}
          onPress={() => save.runTask('complete')}
        />
      </ButtonRow>
    </>
  );
}
