import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FACETS } from '../../content/assessment';
import type { ResultComparison } from '../../domain/assessment';
import { summariseScores } from '../../domain/assessmentSummary';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { getFacetAccent } from './facetAccents';
import { FacetDetailCard } from './FacetDetailCard';
import { RadarChart } from './RadarChart';
import { RadarLegend } from './RadarLegend';
import { RecommendationCard } from './RecommendationCard';
import { ScoreHighlights } from './ScoreHighlights';

export function ResultReport({
  result,
  previousResult,
}: ResultComparison): ReactNode {
  const { t } = useTranslation('assessment');
  const scores = result.facetScores;
  const previousScores = previousResult?.facetScores;
  const summary = summariseScores(FACETS, scores);

  return (
    <>
      <Card style={styles.chartCard}>
        <RadarChart
          scores={scores}
          previousScores={previousScores}
          summary={summary}
        />
        <RadarLegend
          takenAt={result.takenAt}
          previousTakenAt={previousResult?.takenAt}
        />
      </Card>
      <ScoreHighlights scores={scores} summary={summary} />
      <RecommendationCard pathId={result.recommendedPathId} summary={summary} />
      <View style={styles.sectionHeader}>
        <AppText role="heading" variant="heading">
          {t('facets.title')}
        </AppText>
        <AppText tone="secondary">{t('results.note')}</AppText>
      </View>
      {FACETS.map(facet => (
        <FacetDetailCard
          key={facet.id}
          facet={facet}
          score={scores[facet.id]}
          previousScore={previousScores?.[facet.id]}
          accent={getFacetAccent(facet, summary)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingVertical: SPACING.md, gap: SPACING.xs },
  sectionHeader: { marginTop: SPACING.md, gap: SPACING.xs },
});
