import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineError } from '../../components/common/InlineError';
import { JournalEntryCard } from '../../components/journal/JournalEntryCard';
import { createExcerpt } from '../../domain/excerpt';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useListJournalDraftsQuery } from '../../store/journalApi';

/** Subscribes to the drafts by itself, so that an autosave does not re-render the list. */
export function UnsavedJournalEntries({
  onOpen,
}: {
  onOpen: (recordId: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { localiseTimestamp } = useDateLabels();
  const { data: drafts, isError, refetch } = useListJournalDraftsQuery();

  if (isError) {
    return <InlineError message={t('readFailed.inline')} onRetry={refetch} />;
  }
  return drafts?.map(({ recordId, form, updatedAt }) => (
    <JournalEntryCard
      key={recordId}
      entry={{
        id: recordId,
        title: createExcerpt(form.title),
        excerpt: createExcerpt(form.body),
        localDate: localiseTimestamp(updatedAt).date,
      }}
      searchWords={[]}
      isUnsaved
      onOpen={onOpen}
    />
  ));
}
