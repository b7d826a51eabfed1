import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Path } from '../../domain/path';
import {
  getPathProgress,
  getSessionStatus,
  type CompletedSessions,
} from '../../domain/pathProgress';
import { SPACING } from '../../theme/layout';
import { Card } from '../common/Card';
import { SessionRow } from './SessionRow';

interface Props {
  path: Path;
  completedSessions: CompletedSessions;
  startedSessionIds: readonly string[];
  onOpen: (sessionId: string) => void;
}

export function SessionList({
  path,
  completedSessions,
  startedSessionIds,
  onOpen,
}: Props): ReactNode {
  const progress = getPathProgress(path, completedSessions);
  return (
    <Card style={styles.card}>
      {path.sessions.map(session => (
        <SessionRow
          key={session.id}
          session={session}
          status={getSessionStatus(session, progress)}
          completionDate={completedSessions[session.id]?.localDate}
          isStarted={startedSessionIds.includes(session.id)}
          onPress={() => onOpen(session.id)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.sm, gap: 0 },
});
