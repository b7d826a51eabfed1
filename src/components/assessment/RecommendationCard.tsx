import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPath } from '../../content/paths';
import type { ScoreSummary } from '../../domain/assessmentSummary';
import type { PathId } from '../../domain/path';
import { PATH_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { LandscapeCard } from '../art/LandscapeCard';
import { AppText } from '../common/AppText';

interface Props {
  pathId: PathId;
  summary: ScoreSummary;
}

export function RecommendationCard({
  pathId,
  summary: { lowestFacet, tiedPathIds },
}: Props): ReactNode {
  const { t } = useTranslation('assessment', { keyPrefix: 'recommendation' });
  const { title, description } = getPath(pathId);
  const [firstTiedPathId] = tiedPathIds;
  return (
    <LandscapeCard
      pathId={pathId}
      aspectRatio={2.7}
      header={
        <>
          <AppText variant="overline" tone={PATH_ACCENTS[pathId]}>
            {t('overline')}
          </AppText>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </>
      }
    >
      <View style={styles.paragraphs}>
        <AppText>{t('reason', { name: lowestFacet.name })}</AppText>
        {firstTiedPathId && (
          <AppText>
            {t('tie', {
              count: tiedPathIds.length,
              shortTitle: getPath(firstTiedPathId).shortTitle,
            })}
          </AppText>
        )}
        <AppText tone="secondary">{description}</AppText>
      </View>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: SPACING.md },
});
