import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FractionCard } from './FractionCard';

interface Props {
  /** The number of records that have the distortion. */
  usedCount: number;
  recordCount: number;
  hasBalancedThoughts: boolean;
}

export function UsageCard({
  usedCount,
  recordCount,
  hasBalancedThoughts,
}: Props): ReactNode {
  const { t } = useTranslation('distortions');

  function describeUsage(): string {
    if (usedCount === 0) return t('usage.notUsed');
    if (recordCount === 1) return t('usage.onlyRecord');
    return t('usage.share', { usedCount, recordCount });
  }

  return (
    <FractionCard
      overline={t('usage.overline')}
      summary={describeUsage()}
      fraction={recordCount === 0 ? 0 : usedCount / recordCount}
      note={hasBalancedThoughts ? null : t('usage.hint')}
      accent="green"
    />
  );
}
