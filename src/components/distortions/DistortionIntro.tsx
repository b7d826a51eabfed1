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

// A word of this length is too wide at the size of a title.
const LONG_WORD = /\w{13,}/;

export function DistortionIntro({
  distortion,
}: {
  distortion: Distortion;
}): ReactNode {
  const { t } = useTranslation('distortions');
  const isCompact = useIsCompact();
  const accent = DISTORTION_ACCENTS[distortion.id];
  const hasLongWord = LONG_WORD.test(distortion.name);
  return (
    <>
      <View
        style={[styles.header, isCompact ? styles.stacked : layoutStyles.row]}
      >
        <View style={!isCompact && layoutStyles.fill}>
          <AppText variant="overline" tone={accent}>
            {t('overline', {
              position: DISTORTION_IDS.indexOf(distortion.id) + 1,
              total: DISTORTION_IDS.length,
            })}
          </AppText>
          <DistortionName
            role="heading"
            name={distortion.name}
            variant={isCompact && hasLongWord ? 'heading' : 'title'}
            style={!isCompact && hasLongWord && styles.longName}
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
          size={isCompact ? 64 : 76}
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
  header: { marginBottom: SPACING.xs },
  // Reversed so that the glyph is above the name.
  stacked: { flexDirection: 'column-reverse', gap: SPACING.sm },
  longName: { fontSize: 25, lineHeight: 32 },
});
