import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '../../components/common/Card';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { AssessmentsCard } from '../../components/progress/AssessmentsCard';
import { SessionsCard } from '../../components/progress/SessionsCard';
import { StreakStatistics } from '../../components/progress/StreakStatistics';
import { ThoughtRecordsCard } from '../../components/progress/ThoughtRecordsCard';
import { useToday } from '../../hooks/useToday';
import { useListAssessmentResultsQuery } from '../../store/assessmentApi';
import { combineQueries } from '../../store/combineQueries';
import { useGetDistortionCountsQuery } from '../../store/distortionsApi';
import { useGetThoughtRecordStatisticsQuery } from '../../store/progressApi';
import { useGetCompletedSessionsQuery } from '../../store/sessionsApi';
import { useGetStreakQuery } from '../../store/streakApi';
import { StreakCalendar } from './StreakCalendar';

export function ActivitySection(): ReactNode {
  const navigation = useNavigation();
  const query = combineQueries({
    streak: useGetStreakQuery(useToday()),
    completedSessions: useGetCompletedSessionsQuery(),
    statistics: useGetThoughtRecordStatisticsQuery(),
    distortionCounts: useGetDistortionCountsQuery(),
    results: useListAssessmentResultsQuery(),
  });

  return (
    <ScreenScrollView>
      <QueryBoundary query={query}>
        {data => (
          <>
            <Card>
              <StreakStatistics streak={data.streak} />
              <StreakCalendar firstActiveDate={data.streak.firstActiveDate} />
            </Card>
            <SessionsCard
              completedSessions={data.completedSessions}
              onOpenPath={pathId =>
                navigation.navigate('PathDetail', { pathId })
              }
            />
            <ThoughtRecordsCard
              statistics={data.statistics}
              distortionCounts={data.distortionCounts}
              onOpenDistortion={distortionId =>
                navigation.navigate('Distortion', { distortionId })
              }
              onWrite={() => navigation.navigate('ThoughtRecordEditor')}
            />
            <AssessmentsCard
              results={data.results}
              onOpenResult={resultId =>
                navigation.navigate('Results', { resultId })
              }
              onShowAll={() => navigation.navigate('AssessmentHistory')}
              onTake={() => navigation.navigate('Assessment')}
            />
          </>
        )}
      </QueryBoundary>
    </ScreenScrollView>
  );
}
