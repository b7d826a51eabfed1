import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/common/Button';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { Screen } from '../../components/common/Screen';
import { PathFinishedCard } from '../../components/paths/PathFinishedCard';
import { PathHero } from '../../components/paths/PathHero';
import { PathScrollView } from '../../components/paths/PathScrollView';
import { SessionList } from '../../components/paths/SessionList';
import { TaskCard } from '../../components/sessions/TaskCard';
import type { Path } from '../../domain/path';
import {
  findLatestCompletedSession,
  getPathProgress,
  type CompletedSessions,
} from '../../domain/pathProgress';
import { useSettings } from '../../hooks/useSettings';
import { layoutStyles, SPACING } from '../../theme/layout';
import { ActivatePathButton } from './ActivatePathButton';

interface Props {
  path: Path;
  completedSessions: CompletedSessions;
  startedSessionIds: readonly string[];
}

export function PathDetail({
  path,
  completedSessions,
  startedSessionIds,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const navigation = useNavigation();
  const isActive = useSettings().activePathId === path.id;
  const progress = getPathProgress(path, completedSessions);
  const { nextSession } = progress;
  const latestSession = findLatestCompletedSession(path, completedSessions);

  function openSession(sessionId: string): void {
    const isCompleted = sessionId in completedSessions;
    navigation.navigate(isCompleted ? 'SessionAnswers' : 'SessionPlayer', {
      sessionId,
    });
  }

  function openPaths(): void {
    navigation.navigate('Tabs', { screen: 'Paths' }, { pop: true });
  }

  function renderMainAction(): ReactNode {
    if (!nextSession) {
      return <Button label={t('detail.chooseAnother')} onPress={openPaths} />;
    }
    const { id, order } = nextSession;
    const isStarted = startedSessionIds.includes(id);
    return (
      <Button
        label={t(isStarted ? 'detail.continue' : 'detail.begin', { order })}
        onPress={() => openSession(id)}
      />
    );
  }

  return (
    <Screen
      isFullBleed
      header={<NavigationHeader />}
      footer={renderMainAction()}
    >
      <PathScrollView path={path}>
        <PathHero path={path} progress={progress} isActive={isActive}>
          {!isActive && <ActivatePathButton pathId={path.id} />}
        </PathHero>
        <View style={[layoutStyles.column, styles.cards]}>
          {!nextSession && (
            <PathFinishedCard
              onRetake={() => navigation.navigate('Assessment')}
            />
          )}
          {latestSession && (
            <TaskCard
              task={latestSession.task}
              variant={nextSession ? 'beforeNext' : 'ongoing'}
            />
          )}
          <SessionList
            path={path}
            completedSessions={completedSessions}
            startedSessionIds={startedSessionIds}
            onOpen={openSession}
          />
        </View>
      </PathScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md, paddingTop: SPACING.lg },
});
