import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../components/common/QueryBoundary';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { TitleHeader } from '../../components/common/TitleHeader';
import { PathCard } from '../../components/paths/PathCard';
import { PATHS } from '../../content/paths';
import { getPathProgress } from '../../domain/pathProgress';
import { useSettings } from '../../hooks/useSettings';
import type { TabScreenProps } from '../../navigation/routes';
import { useGetCompletedSessionsQuery } from '../../store/sessionsApi';

export function PathsScreen({
  navigation,
}: TabScreenProps<'Paths'>): ReactNode {
  const { t } = useTranslation('paths');
  const { activePathId } = useSettings();
  const query = useGetCompletedSessionsQuery();
  return (
    <Screen
      header={<TitleHeader overline={t('overline')} title={t('title')} />}
    >
      <ScreenScrollView>
        <QueryBoundary query={query}>
          {completedSessions =>
            PATHS.map(path => (
              <PathCard
                key={path.id}
                path={path}
                percentage={getPathProgress(path, completedSessions).percentage}
                isActive={path.id === activePathId}
                onPress={() =>
                  navigation.navigate('PathDetail', { pathId: path.id })
                }
              />
            ))
          }
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
