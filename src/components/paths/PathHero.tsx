import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Path } from '../../domain/path';
import type { PathProgress } from '../../domain/pathProgress';
import { PATH_ACCENTS } from '../../theme/accents';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { ColorSchemeContext } from '../../theme/useTheme';
import { LandscapeHero } from '../art/LandscapeHero';
import { LANDSCAPES } from '../art/landscapeShapes';
import { Trail } from '../art/Trail';
import { AppText } from '../common/AppText';

interface Props {
  path: Path;
  progress: PathProgress;
  isActive: boolean;
  /** Follows the text, in the dark theme. */
  children: ReactNode;
}

/** A path's landscape and trail, with its title on the ground below. */
export function PathHero({
  path,
  progress,
  isActive,
  children,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const { completionFlags, completedCount, percentage } = progress;
  const total = path.sessions.length;
  const progressLabel = t('detail.progress', {
    completedCount,
    total,
    percentage,
  });
  const backgroundColor = LANDSCAPES[path.id].colors.ground;
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.hero, { backgroundColor }]}>
        <LandscapeHero pathId={path.id}>
          <Trail pathId={path.id} completionFlags={completionFlags} />
        </LandscapeHero>
        <View style={[layoutStyles.column, styles.text]}>
          <AppText variant="overline" tone={PATH_ACCENTS[path.id]}>
            {isActive
              ? t('detail.activeProgress', { progress: progressLabel })
              : progressLabel}
          </AppText>
          <AppText role="heading" variant="title">
            {path.title}
          </AppText>
          {/* A started path needs this height for its task and next session. */}
          {completedCount === 0 && (
            <AppText variant="label" tone="secondary">
              {path.description}
            </AppText>
          )}
          {children}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  text: { gap: SPACING.xs },
});
