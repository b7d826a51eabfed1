import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Facet, FacetScores } from '../../domain/assessment';
import type { ScoreSummary } from '../../domain/assessmentSummary';
import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FACET_GROUP_ACCENTS } from './facetAccents';

interface Props {
  scores: FacetScores;
  summary: ScoreSummary;
}

const GROUP_NAMES = ['strengths', 'growthAreas'] as const;

export function ScoreHighlights({ scores, summary }: Props): ReactNode {
  const { t } = useTranslation('assessment', { keyPrefix: 'results' });
  const isCompact = useIsCompact();

  function renderFacet({ id, name }: Facet): ReactNode {
    return (
      <View key={id} accessible style={styles.facet}>
        <AppText variant="label" style={layoutStyles.shrink}>
          {name}
        </AppText>
        <AppText variant="labelSemibold">{scores[id]}</AppText>
      </View>
    );
  }

  return (
    <View style={[styles.groups, !isCompact && styles.sideBySide]}>
      {GROUP_NAMES.map(groupName => (
        <Card key={groupName} style={styles.card}>
          <AppText
            role="heading"
            variant="overline"
            tone={FACET_GROUP_ACCENTS[groupName]}
          >
            {t(groupName)}
          </AppText>
          {summary[groupName].map(renderFacet)}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.md },
  sideBySide: { flexDirection: 'row' },
  card: { flexGrow: 1, flexShrink: 1 },
  facet: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
