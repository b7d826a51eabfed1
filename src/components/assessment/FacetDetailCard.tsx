import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Facet } from '../../domain/assessment';
import { getScoreBand } from '../../domain/assessmentSummary';
import type { AccentName } from '../../theme/colors';
import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ProgressBar } from '../common/ProgressBar';

interface Props {
  facet: Facet;
  score: number;
  previousScore: number | undefined;
  accent: AccentName;
}

export function FacetDetailCard({
  facet,
  score,
  previousScore,
  accent,
}: Props): ReactNode {
  const { t } = useTranslation('assessment', { keyPrefix: 'facets' });
  const band = getScoreBand(score);

  function renderMeaning(prefix: string, meaning: string): ReactNode {
    return (
      <AppText tone="secondary">
        {band === 'middle' && <AppText>{prefix}</AppText>}
        {meaning}
      </AppText>
    );
  }

  return (
    <Card>
      <View style={layoutStyles.spacedRow}>
        <AppText
          role="heading"
          variant="subheading"
          style={layoutStyles.shrink}
        >
          {facet.name}
        </AppText>
        {previousScore !== undefined && (
          <ScoreChange change={score - previousScore} />
        )}
      </View>
      <View style={layoutStyles.row}>
        <ProgressBar fraction={score / 100} accent={accent} />
        <AppText variant="bodySemibold">{score}</AppText>
      </View>
      {band !== 'low' && renderMeaning(t('betterDays'), facet.highMeaning)}
      {band !== 'high' && renderMeaning(t('harderDays'), facet.lowMeaning)}
    </Card>
  );
}

/** A fall has a neutral colour, so that a hard fortnight does not read as a failure. */
function ScoreChange({ change }: { change: number }): ReactNode {
  const { t } = useTranslation('assessment', { keyPrefix: 'facets.change' });
  const direction = change > 0 ? 'up' : 'down';
  const tone = change > 0 ? 'green' : 'secondary';
  return (
    <View style={[layoutStyles.row, styles.change]}>
      {change !== 0 && (
        <Icon name={`arrow-${direction}`} size={14} tone={tone} />
      )}
      <AppText variant="labelSemibold" tone={tone}>
        {change === 0 ? t('none') : t(direction, { amount: Math.abs(change) })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: SPACING.xs },
});
