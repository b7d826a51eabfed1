import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DistortionGlyph } from '../../components/art/DistortionGlyph';
import { ChipGroup } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { NavigationHeader } from '../../components/common/NavigationHeader';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { BalancedThoughtCard } from '../../components/distortions/BalancedThoughtCard';
import { DistortionChip } from '../../components/distortions/DistortionChip';
import type { StackScreenProps } from '../../navigation/routes';
import { useListBalancedThoughtsInfiniteQuery } from '../../store/distortionsApi';
import { DISTORTION_ACCENTS } from '../../theme/accents';

export function BalancedThoughtsScreen({
  navigation,
  route,
}: StackScreenProps<'BalancedThoughts'>): ReactNode {
  const { t } = useTranslation('distortions');
  const { distortionId } = route.params;
  const query = useListBalancedThoughtsInfiniteQuery(distortionId);

  const openRecord = useCallback(
    (recordId: string) =>
      navigation.navigate('ThoughtRecordDetail', { recordId }),
    [navigation]
  );

  return (
    <Screen
      accent={DISTORTION_ACCENTS[distortionId]}
      header={<NavigationHeader title={t('balancedThoughts.title')} />}
    >
      <PagedList
        query={query}
        renderItem={thought => (
          <BalancedThoughtCard thought={thought} onOpen={openRecord} />
        )}
        header={
          <ChipGroup>
            <DistortionChip distortionId={distortionId} />
          </ChipGroup>
        }
        emptyState={
          <EmptyState
            illustration={
              <DistortionGlyph distortionId={distortionId} size={112} />
            }
            title={t('balancedThoughts.emptyTitle')}
            message={t('usage.hint')}
            actionLabel={t('useInRecord')}
            onAction={() =>
              navigation.navigate('ThoughtRecordEditor', { distortionId })
            }
          />
        }
      />
    </Screen>
  );
}
