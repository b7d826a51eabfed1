import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FACETS } from '../../content/assessment';
import type { Facet, FacetScores } from '../../domain/assessment';
import type { ScoreSummary } from '../../domain/assessmentSummary';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { getFacetAccent } from './facetAccents';
import { RadarCanvas } from './RadarCanvas';
import {
  getLabelCenter,
  getRadarHeight,
  getRadarRadius,
  LABEL_SIZE,
} from './radarGeometry';

interface Props {
  scores: FacetScores;
  previousScores: FacetScores | undefined;
  summary: ScoreSummary;
}

export function RadarChart({
  scores,
  previousScores,
  summary,
}: Props): ReactNode {
  const { t } = useTranslation('assessment', { keyPrefix: 'results' });
  const [width, handleLayout] = useLayoutWidth();
  const radius = getRadarRadius(width);
  const spokenScores = FACETS.map(({ id, name }) =>
    t('facetScore', { name, score: scores[id] })
  );

  function renderLabel({ id, name }: Facet, index: number): ReactNode {
    const { x, y } = getLabelCenter(index, FACETS.length, radius);
    const transform = [{ translateX: x }, { translateY: y }];
    return (
      <View key={id} aria-hidden style={[styles.label, { transform }]}>
        <AppText variant="caption" tone="secondary" allowFontScaling={false}>
          {name}
        </AppText>
        <AppText variant="labelSemibold" allowFontScaling={false}>
          {scores[id]}
        </AppText>
      </View>
    );
  }

  return (
    <View
      testID="fixed-size-text"
      accessible
      role="img"
      aria-label={t('chartSummary', { scores: spokenScores.join(', ') })}
      onLayout={handleLayout}
      style={[
        styles.chart,
        width > 0 ? { height: getRadarHeight(radius) } : styles.unmeasured,
      ]}
    >
      {width > 0 && (
        <>
          <RadarCanvas
            radius={radius}
            axes={FACETS.map(facet => ({
              score: scores[facet.id],
              accent: getFacetAccent(facet, summary),
            }))}
            outlineScores={
              previousScores && FACETS.map(({ id }) => previousScores[id])
            }
          />
          {FACETS.map(renderLabel)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
  },
  // Close to the measured height on a phone, so the page below barely moves.
  unmeasured: { height: 272 },
  label: { position: 'absolute', alignItems: 'center', ...LABEL_SIZE },
});
