import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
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

// In a narrower window, "Overgeneralisation" at full size overflows its column.
const MIN_FULL_SIZE_WIDTH = 390;

/** A cell of a wrapping row: two to a line, or one in the compact layout. */
export function DistortionTile({
  distortion: { id, name, summary },
  recordCount,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('distortions');
  const isCompact = useIsCompact();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = !isCompact && width / fontScale < MIN_FULL_SIZE_WIDTH;
  return (
    <Card
      glowAccent={DISTORTION_ACCENTS[id]}
      onPress={onPress}
      style={[styles.tile, isCompact ? styles.fullWidth : styles.halfWidth]}
    >
      <View style={styles.text}>
        <DistortionName
          name={name}
          variant={isCompact ? 'heading' : 'tileHeading'}
          style={[styles.name, isNarrow && styles.narrowName]}
        />
        <AppText variant={isNarrow ? 'caption' : 'label'} tone="secondary">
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
  text: { flexGrow: 1, gap: 2 },
  name: { letterSpacing: -0.3 },
  narrowName: { fontSize: 14 },
  glyphRow: { flexDirection: 'row' },
  count: { flex: 1, padding: SPACING.xs, textAlign: 'right' },
});
