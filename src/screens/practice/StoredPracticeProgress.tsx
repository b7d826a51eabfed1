import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineError } from '../../components/common/InlineError';
import { PracticeProgressCard } from '../../components/practice/PracticeProgressCard';
import type { PracticeItem } from '../../domain/distortion';
import { getPracticeProgress } from '../../domain/practiceHistory';
import { useGetPracticeHistoryQuery } from '../../store/practiceApi';

export function StoredPracticeProgress({
  items,
}: {
  items: readonly PracticeItem[];
}): ReactNode {
  const { t } = useTranslation('practice');
  const { data: history, isError, refetch } = useGetPracticeHistoryQuery();

  if (isError) {
    return <InlineError message={t('progress.failed')} onRetry={refetch} />;
  }
  return (
    history && (
      <PracticeProgressCard progress={getPracticeProgress(items, history)} />
    )
  );
}
