import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { IconIllustration } from './IconIllustration';

export function NoResultsState({
  onClearSearch,
}: {
  onClearSearch: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<IconIllustration icon="search" accent="blue" />}
      title={t('search.noResultsTitle')}
      message={t('search.noResultsMessage')}
      actionLabel={t('search.showAll')}
      onAction={onClearSearch}
    />
  );
}
