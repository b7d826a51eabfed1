import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDistortion } from '../../content/distortions';
import { rankDistortions } from '../../domain/activityStatistics';
import type { DistortionCounts, DistortionId } from '../../domain/distortion';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';
import { BarRow } from '../common/BarRow';
import { ProgressBar } from '../common/ProgressBar';
import { DistortionName } from '../distortions/DistortionName';

interface Props {
  counts: DistortionCounts;
  onOpen: (distortionId: DistortionId) => void;
}

/** Each bar is the share of records that name the distortion. Renders nothing if none does. */
export function TopDistortions({ counts, onOpen }: Props): ReactNode {
  const { t } = useTranslation(['progress', 'common']);
  const { colors } = useTheme();
  const rankedDistortions = rankDistortions(counts);
  if (rankedDistortions.length === 0) return null;

  return (
    <View style={[styles.section, { borderColor: colors.border }]}>
      <AppText role="heading" variant="overline" tone="secondary">
        {t('thoughts.topDistortions')}
      </AppText>
      {rankedDistortions.map(({ distortionId, count }) => {
        const { name } = getDistortion(distortionId);
        return (
          <BarRow
            key={distortionId}
            label={<DistortionName name={name} variant="label" />}
            valueText={t('common:number', { value: count })}
            accessibilityLabel={t('thoughts.distortionCount', { name, count })}
            isStacked
            leading={<DistortionGlyph distortionId={distortionId} size={32} />}
            onPress={() => onOpen(distortionId)}
          >
            <ProgressBar
              fraction={count / counts.recordCount}
              accent={DISTORTION_ACCENTS[distortionId]}
            />
          </BarRow>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
  },
});
