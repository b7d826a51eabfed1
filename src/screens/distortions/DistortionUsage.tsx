import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { InlineError } from '../../components/common/InlineError';
import { LoadingState } from '../../components/common/LoadingState';
import { TextButton } from '../../components/common/TextButton';
import { BalancedThoughtCard } from '../../components/distortions/BalancedThoughtCard';
import { UsageCard } from '../../components/distortions/UsageCard';
import type { DistortionId } from '../../domain/distortion';
import { combineQueries } from '../../store/combineQueries';
import {
  useGetDistortionCountsQuery,
  useListBalancedThoughtsInfiniteQuery,
} from '../../store/distortionsApi';

const PREVIEW_COUNT = 2;

/** How often the distortion occurs in the thought records, and its latest balanced thoughts. */
export function DistortionUsage({
  distortionId,
}: {
  distortionId: DistortionId;
}): ReactNode {
  const { t } = useTranslation('distortions');
  const navigation = useNavigation();
  const { data, isError, refetch } = combineQueries({
    counts: useGetDistortionCountsQuery(),
    thoughts: useListBalancedThoughtsInfiniteQuery(distortionId),
  });

  if (isError) {
    return <InlineError message={t('recordsFailed')} onRetry={refetch} />;
  }
  if (!data) return <LoadingState />;

  const thoughts = data.thoughts.pages[0]?.items ?? [];
  return (
    <>
      <UsageCard
        usedCount={data.counts.countsById[distortionId]}
        recordCount={data.counts.recordCount}
        hasBalancedThoughts={thoughts.length > 0}
      />
      {thoughts.slice(0, PREVIEW_COUNT).map(thought => (
        <BalancedThoughtCard
          key={thought.id}
          thought={thought}
          onOpen={recordId =>
            navigation.navigate('ThoughtRecordDetail', { recordId })
          }
        />
      ))}
      {thoughts.length > PREVIEW_COUNT && (
        <TextButton
          label={t('usage.seeAll')}
          onPress={() =>
            navigation.navigate('BalancedThoughts', { distortionId })
          }
          style={styles.link}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center' },
});
