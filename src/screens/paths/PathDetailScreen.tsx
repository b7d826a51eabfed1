import type { ReactNode } from 'react';

import { PendingScreen } from '../../components/common/PendingScreen';
import { getPath } from '../../content/paths';
import type { StackScreenProps } from '../../navigation/routes';
import { combineQueries } from '../../store/combineQueries';
import {
  useGetCompletedSessionsQuery,
  useListStartedSessionIdsQuery,
} from '../../store/sessionsApi';
import { PATH_ACCENTS } from '../../theme/accents';
import { PathDetail } from './PathDetail';

export function PathDetailScreen({
  route,
}: StackScreenProps<'PathDetail'>): ReactNode {
  const { pathId } = route.params;
  const query = combineQueries({
    completedSessions: useGetCompletedSessionsQuery(),
    startedSessionIds: useListStartedSessionIdsQuery(),
  });

  if (query.isError || !query.data) {
    return <PendingScreen query={query} accent={PATH_ACCENTS[pathId]} />;
  }
  return <PathDetail key={pathId} path={getPath(pathId)} {...query.data} />;
}
