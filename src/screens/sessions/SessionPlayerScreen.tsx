import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { PendingScreen } from '../../components/common/PendingScreen';
import { getSession } from '../../content/paths';
import type { StackScreenProps } from '../../navigation/routes';
import { useLoadSessionPlayerQuery } from '../../store/sessionsApi';
import { PATH_ACCENTS } from '../../theme/accents';
import { SessionPlayer } from './SessionPlayer';

export function SessionPlayerScreen({
  navigation,
  route,
}: StackScreenProps<'SessionPlayer'>): ReactNode {
  const { sessionId } = route.params;
  const session = getSession(sessionId);
  const [runId, setRunId] = useState(randomUUID);
  const query = useLoadSessionPlayerQuery({ sessionId, runId });

  if (!query.currentData) {
    return (
      <PendingScreen
        query={query}
        dismissIcon="close"
        accent={PATH_ACCENTS[session.pathId]}
      />
    );
  }
  return (
    <SessionPlayer
      key={runId}
      session={session}
      runId={runId}
      playerState={query.currentData}
      onDiscarded={() => setRunId(randomUUID())}
      onFinished={() => navigation.replace('SessionComplete', { sessionId })}
    />
  );
}
