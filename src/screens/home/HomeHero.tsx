import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HeroCard } from '../../components/home/HeroCard';
import { HeroPending } from '../../components/home/HeroPending';
import { StreakBadge } from '../../components/home/StreakBadge';
import { useSettings } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { useGetAssessmentStatusQuery } from '../../store/assessmentApi';
import { combineQueries } from '../../store/combineQueries';
import {
  useGetCompletedSessionsQuery,
  useListStartedSessionIdsQuery,
} from '../../store/sessionsApi';
import { useGetStreakQuery } from '../../store/streakApi';
import { ActivePathHero } from './ActivePathHero';
import { StartHero } from './StartHero';

/** Makes its own reads, so that the rest of Home works while they load or after they fail. */
export function HomeHero(): ReactNode {
  const navigation = useNavigation();
  const { activePathId } = useSettings();
  const { data, isError, refetch } = combineQueries({
    streak: useGetStreakQuery(useToday()),
    completedSessions: useGetCompletedSessionsQuery(),
    startedSessionIds: useListStartedSessionIdsQuery(),
    assessment: useGetAssessmentStatusQuery(),
  });

  if (isError || !data) {
    return (
      <HeroCard pathId={activePathId ?? undefined}>
        <HeroPending hasFailed={isError} onRetry={refetch} />
      </HeroCard>
    );
  }

  function openProgress(): void {
    navigation.navigate('Tabs', {
      screen: 'Progress',
      params: { section: 'activity' },
    });
  }

  const badge = <StreakBadge streak={data.streak} onPress={openProgress} />;
  return activePathId ? (
    <ActivePathHero
      pathId={activePathId}
      completedSessions={data.completedSessions}
      startedSessionIds={data.startedSessionIds}
      assessment={data.assessment}
      badge={badge}
    />
  ) : (
    <StartHero assessment={data.assessment} badge={badge} />
  );
}
