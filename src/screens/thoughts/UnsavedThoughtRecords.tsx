import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineError } from '../../components/common/InlineError';
import { ThoughtRecordCard } from '../../components/thoughts/ThoughtRecordCard';
import {
  createUnsavedListItem,
  type ThoughtListItem,
} from '../../domain/thoughtRecordListItem';
import { useListUnsavedThoughtRecordsQuery } from '../../store/thoughtRecordsApi';

/** Subscribes to the editor drafts by itself, so that an autosave does not re-render the list. */
export function UnsavedThoughtRecords({
  onOpen,
}: {
  onOpen: (item: ThoughtListItem) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { data, isError, refetch } = useListUnsavedThoughtRecordsQuery();

  if (isError) {
    return <InlineError message={t('readFailed.inline')} onRetry={refetch} />;
  }
  return data?.map(draft => (
    <ThoughtRecordCard
      key={draft.recordId}
      item={createUnsavedListItem(draft)}
      searchWords={[]}
      onOpen={onOpen}
    />
  ));
}
