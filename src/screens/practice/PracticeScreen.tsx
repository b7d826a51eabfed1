import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';

import { PendingScreen } from '../../components/common/PendingScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { useLoadPracticeRoundQuery } from '../../store/practiceApi';
import { PracticeRound } from './PracticeRound';

export function PracticeScreen({
  route,
}: StackScreenProps<'Practice'>): ReactNode {
  const [roundId, setRoundId] = useState(randomUUID);
  const query = useLoadPracticeRoundQuery({
    roundId,
    distortionId: route.params?.distortionId,
  });

  if (query.isError || !query.data) {
    return <PendingScreen query={query} dismissIcon="close" />;
  }
  return (
    <PracticeRound
      // `data` holds the previous round until the next one has loaded.
      key={query.data.roundId}
      questions={query.data.questions}
      onRestart={() => setRoundId(randomUUID())}
    />
  );
}
