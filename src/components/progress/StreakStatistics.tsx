import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RECENT_DAY_COUNT, type StreakSummary } from '../../domain/activity';
import { useIsCompact } from '../../hooks/useIsCompact';
import { Icon } from '../common/Icon';
import { Statistic, StatisticRow } from '../common/Statistic';

export function StreakStatistics({
  streak,
}: {
  streak: StreakSummary;
}): ReactNode {
  const { t } = useTranslation('progress');
  const isCompact = useIsCompact();
  const flameTone = streak.currentStreak > 0 ? 'orange' : 'secondary';
  return (
    <StatisticRow>
      <Statistic
        value={streak.currentStreak}
        label={t('streak.current')}
        leading={<Icon name="flame" size={24} tone={flameTone} />}
      />
      <Statistic value={streak.bestStreak} label={t('streak.best')} />
      <Statistic
        value={streak.recentActiveDayCount}
        label={t(isCompact ? 'streak.recentShort' : 'streak.recent', {
          dayCount: RECENT_DAY_COUNT,
        })}
      />
    </StatisticRow>
  );
}
