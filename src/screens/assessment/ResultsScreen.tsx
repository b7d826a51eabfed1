import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ResultReport } from '../../components/assessment/ResultReport';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { InlineError } from '../../components/common/InlineError';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TitleHeader } from '../../components/common/TitleHeader';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import type { PathId } from '../../domain/path';
import { useAction } from '../../hooks/useAction';
import { useSettings } from '../../hooks/useSettings';
import type { StackScreenProps } from '../../navigation/routes';
import { useGetResultComparisonQuery } from '../../store/assessmentApi';
import { useUpdateSettingsMutation } from '../../store/settingsApi';

export function ResultsScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Results'>): ReactNode {
  const { t } = useTranslation(['assessment', 'common']);
  const { activePathId } = useSettings();
  const query = useGetResultComparisonQuery(params.resultId);
  const [updateSettings] = useUpdateSettingsMutation();
  const start = useAction(async (pathId: PathId) => {
    await updateSettings({ activePathId: pathId }).unwrap();
    navigation.replace('PathDetail', { pathId });
  });

  function renderFooter(pathId: PathId): ReactNode {
    const isActive = pathId === activePathId;
    return (
      <DoubleTapGuard actionKey={pathId}>
        {start.hasFailed && (
          <InlineError
            message={t('common:changeFailed')}
            onRetry={start.retry}
          />
        )}
        <Button
          label={t(isActive ? 'results.continuePath' : 'results.startPath')}
          onPress={() => start.run(pathId)}
        />
      </DoubleTapGuard>
    );
  }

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
        query.isSuccess && renderFooter(query.data.result.recommendedPathId)
      }
    >
      <ScreenScrollView>
        <QueryBoundary query={query}>
          {comparison => <ResultReport {...comparison} />}
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
