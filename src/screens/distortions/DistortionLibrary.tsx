import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineError } from '../../components/common/InlineError';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DistortionTile } from '../../components/distortions/DistortionTile';
import { PracticeHero } from '../../components/practice/PracticeHero';
import { DISTORTIONS } from '../../content/distortions';
import { useGetDistortionCountsQuery } from '../../store/distortionsApi';
import { layoutStyles } from '../../theme/layout';

/** The pages are bundled, so the grid does not wait for the record counts. */
export function DistortionLibrary(): ReactNode {
  const { t } = useTranslation('distortions');
  const navigation = useNavigation();
  const { data: counts, isError, refetch } = useGetDistortionCountsQuery();

  return (
    <ScreenScrollView>
      <PracticeHero onPress={() => navigation.navigate('Practice')} />
      {isError && (
        <InlineError message={t('recordsFailed')} onRetry={refetch} />
      )}
      <View style={layoutStyles.wrappingRow}>
        {DISTORTIONS.map(distortion => (
          <DistortionTile
            key={distortion.id}
            distortion={distortion}
            recordCount={counts?.countsById[distortion.id] ?? 0}
            onPress={() =>
              navigation.navigate('Distortion', { distortionId: distortion.id })
            }
          />
        ))}
      </View>
    </ScreenScrollView>
  );
}
