import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard } from '../../components/home/HeroCard';
import { HeroChoice } from '../../components/home/HeroChoice';
import { NextSessionRow } from '../../components/home/NextSessionRow';
import { getPath } from '../../content/paths';
import type { PathId } from '../../domain/path';
import {
  getPathProgress,
  type CompletedSessions,
} from '../../domain/pathProgress';

interface Props {
  pathId: PathId;
  completedSessions: CompletedSessions;
  startedSessionIds: readonly string[];
  hasAssessmentDraft: boolean;
  badge: ReactNode;
}

/** The active path's next session, or what to do once the path is finished. */
export function ActivePathHero({
  pathId,
  completedSessions,
  startedSessionIds,
  hasAssessmentDraft,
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
          primary={{
            label: t(
              hasAssessmentDraft ? 'finished.continueRetake' : 'finished.retake'
            ),
            onPress: () => navigation.navigate('Assessment'),
          }}
          secondary={{
            label: t('finished.nextPath'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Paths' }),
          }}
        />
      )}
    </HeroCard>
  );
}
