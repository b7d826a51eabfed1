import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LandscapeStatusBar } from '../../components/art/LandscapeStatusBar';
import { Button } from '../../components/common/Button';
import { PendingScreen } from '../../components/common/PendingScreen';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { ClosingSummary } from '../../components/sessions/ClosingSummary';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { getPath, getSession } from '../../content/paths';
import { getPathProgress, getSessionOutcome } from '../../domain/pathProgress';
import { findAnsweredPrompt } from '../../domain/sessionAnswers';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { combineQueries } from '../../store/combineQueries';
import {
  useGetCompletedSessionsQuery,
  useGetLatestCompletionQuery,
} from '../../store/sessionsApi';
import { useGetStreakQuery } from '../../store/streakApi';
import { PATH_ACCENTS } from '../../theme/accents';
import { ColorSchemeContext } from '../../theme/useTheme';

type Props = StackScreenProps<'SessionComplete'>;

/** The screen is drawn on a night landscape, so it is dark in both themes. */
export function SessionCompleteScreen(props: Props): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <SessionComplete {...props} />
    </ColorSchemeContext>
  );
}

function SessionComplete({ navigation, route }: Props): ReactNode {
  const { t } = useTranslation();
  const session = getSession(route.params.sessionId);
  const path = getPath(session.pathId);
  const query = combineQueries({
    completedSessions: useGetCompletedSessionsQuery(),
    streak: useGetStreakQuery(useToday()),
    completion: useGetLatestCompletionQuery(session.id),
  });

  if (query.isError || !query.data) {
    return (
      <PendingScreen
        query={query}
        dismissIcon="close"
        accent={PATH_ACCENTS[path.id]}
      />
    );
  }

  const { completedSessions, streak, completion } = query.data;
  const progress = getPathProgress(path, completedSessions);
  const outcome = getSessionOutcome(progress, completion?.isRepeat ?? false);
  const takeaway = findAnsweredPrompt(
    session,
    session.takeawayStepId,
    completion?.answers
  );

  return (
    <Screen
      isFullBleed
      footer={
        <DoubleTapGuard actionKey={outcome}>
          <Button label={t('done')} onPress={navigation.goBack} />
        </DoubleTapGuard>
      }
    >
      <ScreenScrollView isFullBleed>
        <ClosingSummary
          path={path}
          session={session}
          progress={progress}
          outcome={outcome}
          currentStreak={streak.currentStreak}
          takeaway={takeaway?.answer}
        />
      </ScreenScrollView>
      <LandscapeStatusBar pathId={path.id} />
    </Screen>
  );
}
