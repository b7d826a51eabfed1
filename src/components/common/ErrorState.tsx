import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';

/** A failed read with its retry. */
export function ErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="refresh" accent="orange" />}
      title={t('readFailed.title')}
      message={t('readFailed.message')}
      actionLabel={t('tryAgain')}
      onAction={onRetry}
    />
  );
}
