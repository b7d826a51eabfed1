import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PracticeProgress } from '../../domain/practiceHistory';
import { FractionCard } from '../distortions/FractionCard';

export function PracticeProgressCard({
  progress: { itemCount, masteredCount, missedCount },
}: {
  progress: PracticeProgress;
}): ReactNode {
  const { t } = useTranslation('practice');
  return (
    <FractionCard
      overline={t('progress.overline')}
      summary={
        masteredCount + missedCount === 0
          ? t('progress.notStarted', { total: itemCount })
          : t('progress.mastered', { masteredCount, total: itemCount })
      }
      fraction={masteredCount / itemCount}
      note={
        missedCount > 0 ? t('progress.missed', { count: missedCount }) : null
      }
      accent="blue"
    />
  );
}
