import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultReport } from '../../components/assessment/ResultReport';
import { IconButton } from '../../components/common/IconButton';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TitleHeader } from '../../components/common/TitleHeader';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetResultComparisonQuery } from '../../store/assessmentApi';
import { combineQueries } from '../../store/combineQueries';
import { useGetCompletedSessionsQuery } from '../../store/sessionsApi';
import { RecommendedPathActions } from './RecommendedPathActions';

export function ResultsScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Results'>): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const query = combineQueries({
    comparison: useGetResultComparisonQuery(params.resultId),
    completedSessions: useGetCompletedSessionsQuery(),
  });

  return (
    <Screen
      header={
        <TitleHeader
          overline={t('results.overline')}
          title={t('results.title')}
          hasLongTitle
        >
          <IconButton
            icon="close"
            label={t('common:close')}
            onPress={navigation.goBack}
          />
        </TitleHeader>
      }
      footer={
        !query.isError &&
        query.data && (
          <RecommendedPathActions
            pathId={query.data.comparison.result.recommendedPathId}
            completedSessions={query.data.completedSessions}
          />
        )
      }
    >
      <ScreenScrollView>
        <QueryBoundary query={query}>
          {({ comparison }) => <ResultReport {...comparison} />}
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
