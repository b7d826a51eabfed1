import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Path } from '../../domain/path';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PATH_ACCENTS } from '../../theme/accents';
import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Landscape } from '../art/Landscape';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

const THUMBNAIL_VIEW_BOX = '145 15 170 185';
const BANNER_VIEW_BOX = '0 28 360 100';

interface Props {
  path: Path;
  percentage: number;
  isActive: boolean;
  onPress: () => void;
}

export function PathCard({
  path: { id, title, theme },
  percentage,
  isActive,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const { accents } = useTheme();
  const isCompact = useIsCompact();
  const accent = PATH_ACCENTS[id];
  const label = t('cardLabel', { title, theme, percentage });

  return (
    <Card
      isFullBleed
      aria-label={isActive ? t('activeCardLabel', { label }) : label}
      onPress={onPress}
      style={[
        !isCompact && styles.row,
        isActive && [styles.active, { borderColor: accents[accent].text }],
      ]}
    >
      <Landscape
        pathId={id}
        viewBox={isCompact ? BANNER_VIEW_BOX : THUMBNAIL_VIEW_BOX}
        style={isCompact ? styles.banner : styles.thumbnail}
      />
      <View style={[styles.content, !isCompact && layoutStyles.fill]}>
        {isActive && (
          <AppText variant="overline" tone={accent}>
            {t('activePath')}
          </AppText>
        )}
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="label" tone="secondary">
          {theme}
        </AppText>
        <View style={layoutStyles.row}>
          <ProgressBar fraction={percentage / 100} accent={accent} />
          <AppText variant="label">{t('percentage', { percentage })}</AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, minHeight: 112 },
  active: { borderWidth: 2 },
  thumbnail: { width: '29%' },
  banner: { aspectRatio: 3.6 },
  content: {
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.md + 2,
  },
});
