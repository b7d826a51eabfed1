import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { JournalIllustration } from '../../components/journal/JournalIllustration';
import { useListJournalDraftsQuery } from '../../store/journalApi';

/** Renders nothing below an editor draft, since the first entry is already begun. */
export function NoEntriesState({
  onWrite,
}: {
  onWrite: () => void;
}): ReactNode {
  const { t } = useTranslation('journal');
  const { data: drafts } = useListJournalDraftsQuery();
  if (drafts?.length !== 0) return null;
  return (
    <EmptyState
      illustration={<JournalIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={onWrite}
    />
  );
}
