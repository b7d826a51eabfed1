import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Distortion } from '../../domain/distortion';
import { useIsCompact } from '../../hooks/useIsCompact';
import { DISTORTION_ACCENTS } from '../../theme/accents';
import { layoutStyles, SPACING } from '../../theme/layout';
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
  const countLabel =
    recordCount > 0 && t('recordCount', { count: recordCount });
  return (
    <Card
      aria-label={[name, summary, countLabel].filter(Boolean).join('. ')}
      glowAccent={DISTORTION_ACCENTS[id]}
      onPress={onPress}
      style={[styles.tile, isCompact ? styles.fullWidth : styles.halfWidth]}
    >
      <View style={[layoutStyles.spacedRow, styles.glyphRow]}>
        <DistortionGlyph distortionId={id} size={44} />
        {countLabel && (
          <AppText variant="caption" tone="secondary" style={styles.count}>
            {countLabel}
          </AppText>
        )}
      </View>
      <DistortionName
        name={name}
        variant={isCompact ? 'heading' : 'tileHeading'}
      />
      <AppText variant="label" tone="secondary">
        {summary}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACING.md, paddingBottom: SPACING.lg, gap: 2 },
  halfWidth: { flexBasis: '40%', flexGrow: 1 },
  fullWidth: { width: '100%' },
  glyphRow: { alignItems: 'flex-start', marginBottom: SPACING.sm },
  count: { padding: SPACING.xs },
});
