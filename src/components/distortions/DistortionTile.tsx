import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DISTORTION_IDS, type Distortion } from '../../domain/distortion';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { DistortionGlyph } from '../art/DistortionGlyph';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { DistortionName } from './DistortionName';

interface Props {
  distortion: Distortion;
  recordCount: number;
  onPress: () => void;
}

/** A cell of a wrapping row: two to a line, or one in the compact layout. */
export function DistortionTile({
  distortion: { id, name, summary },
  recordCount,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('distortions');
  const isCompact = useIsCompact();
  const isSecondColumn = DISTORTION_IDS.indexOf(id) % 2 === 1;
  return (
    <Card
      glowAccent={DISTORTION_ACCENTS[id]}
      onPress={onPress}
      style={[
        styles.tile,
        isCompact ? styles.fullWidth : styles.halfWidth,
        isSecondColumn && styles.secondColumn,
      ]}
    >
      <View style={styles.text}>
        <DistortionName
          name={name}
          variant={isCompact ? 'heading' : 'tileHeading'}
          style={styles.name}
        />
        <AppText variant="label" tone="secondary">
          {summary}
        </AppText>
      </View>
      <View style={styles.glyphRow}>
        <DistortionGlyph distortionId={id} size={44} />
        {recordCount > 0 && (
          <AppText variant="caption" tone="secondary" style={styles.count}>
            {t('recordCount', { count: recordCount })}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    // Reversed so that a screen reader reads the name before the count.
    flexDirection: 'column-reverse',
    padding: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  halfWidth: { flexBasis: '36%', flexGrow: 1 },
  fullWidth: { width: '100%' },
  // Fits the longest name that cannot wrap, "Overgeneralisation".
  secondColumn: { minWidth: 171 },
  text: { flexGrow: 1, gap: 2 },
  name: { letterSpacing: -0.3 },
  glyphRow: { flexDirection: 'row' },
  count: { flex: 1, padding: SPACING.xs, textAlign: 'right' },
});
