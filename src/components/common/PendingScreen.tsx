import type { ReactNode } from 'react';

import type { QueryResult } from '../../store/combineQueries';
import type { AccentName } from '../../theme/colors';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { NavigationHeader } from './NavigationHeader';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface Props {
  query: QueryResult<unknown>;
  dismissIcon?: 'back' | 'close';
  accent?: AccentName;
}

/** The failed or loading state of a stack screen that cannot render without its data. */
export function PendingScreen({
  query,
  dismissIcon = 'back',
  accent = 'blue',
}: Props): ReactNode {
  return (
    <Screen
      accent={accent}
      header={<NavigationHeader dismissIcon={dismissIcon} />}
    >
      <ScreenScrollView>
        {query.isError ? (
          <ErrorState onRetry={query.refetch} />
        ) : (
          <LoadingState />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
