import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/home/HeroCard';
import { HeroChoice, type Choice } from '../../components/home/HeroChoice';
import { NextSessionRow } from '../../components/home/NextSessionRow';
import { getPath } from '../../content/paths';
import type { AssessmentStatus } from '../../domain/assessment';
import type { PathId } from '../../domain/path';
import {
  getPathProgress,
  hasCompletionAfter,
  type CompletedSessions,
} from '../../domain/pathProgress';

interface Props {
  pathId: PathId;
  completedSessions: CompletedSessions;
  startedSessionIds: readonly string[];
  assessment: AssessmentStatus;
  badge: ReactNode;
}

/** The active path's next session, or what to do once the path is finished. */
export function ActivePathHero({
  pathId,
  completedSessions,
  startedSessionIds,
  assessment: { latestResult, hasDraft },
  badge,
}: Props): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const path = getPath(pathId);
  const { title, shortTitle, sessions } = path;
  const { completionFlags, completedCount, nextSession } = getPathProgress(
    path,
    completedSessions
  );
  const trail = {
    completionFlags,
    label: t('openPath', { title, completedCount, total: sessions.length }),
    onPress: () => navigation.navigate('PathDetail', { pathId }),
  };

  /** Offers a retake or, once one follows the path's last completion, its results. */
  function getRetakeChoice(): Choice {
    if (
      hasDraft ||
      !latestResult ||
      hasCompletionAfter(path, completedSessions, latestResult.takenAt)
    ) {
      return {
        label: t(hasDraft ? 'finished.continueRetake' : 'finished.retake'),
        onPress: () => navigation.navigate('Assessment'),
      };
    }
    return {
      label: t('seeResults'),
      onPress: () =>
        navigation.navigate('Results', { resultId: latestResult.id }),
    };
  }

  return (
    <HeroCard pathId={pathId} trail={trail} badge={badge}>
      {nextSession ? (
        <NextSessionRow
          path={path}
          session={nextSession}
          isStarted={startedSessionIds.includes(nextSession.id)}
          onOpen={() =>
            navigation.navigate('SessionPlayer', { sessionId: nextSession.id })
          }
        />
      ) : (
        <HeroChoice
          title={t('finished.title', { shortTitle })}
          primary={getRetakeChoice()}
          secondary={{
            label: t('finished.nextPath'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Paths' }),
          }}
        />
      )}
    </HeroCard>
  );
}
