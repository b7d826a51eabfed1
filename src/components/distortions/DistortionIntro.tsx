import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISTORTION_IDS, type Distortion } from '../../domain/distortion';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { layoutStyles, SPACING } from '../../theme/layout';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DistortionName } from './DistortionName';
import { MarkedThought } from './MarkedThought';

// Too wide for the compact layout at the size of a title.
const LONG_WORD = /\S{12,}/;

export function DistortionIntro({
  distortion,
}: {
  distortion: Distortion;
}): ReactNode {
  const { t } = useTranslation('distortions');
  const isCompact = useIsCompact();
  const accent = DISTORTION_ACCENTS[distortion.id];
  return (
    <>
      <View style={[layoutStyles.spacedRow, styles.header]}>
        <View style={layoutStyles.shrink}>
          <AppText variant="overline" tone={accent}>
            {t('overline', {
              position: DISTORTION_IDS.indexOf(distortion.id) + 1,
              total: DISTORTION_IDS.length,
            })}
          </AppText>
          <DistortionName
            role="heading"
            name={distortion.name}
            variant={
              isCompact && LONG_WORD.test(distortion.name) ? 'heading' : 'title'
            }
          />
          <AppText
            variant={isCompact ? 'quoteSmall' : 'quote'}
            tone="secondary"
          >
            {distortion.summary}
          </AppText>
        </View>
        <DistortionGlyph
          distortionId={distortion.id}
          size={isCompact ? 64 : 88}
        />
      </View>
      <AppText>{distortion.definition}</AppText>
      <MarkedThought thought={distortion.example} accent={accent} />
      <Card>
        <AppText variant="overline" tone={accent}>
          {t('askYourself')}
        </AppText>
        <AppText variant="heading">{distortion.question}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  // The glyph moves above a name that leaves no room beside it.
  header: {
    flexWrap: 'wrap-reverse',
    rowGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
});
