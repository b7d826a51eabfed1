import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Path, Session } from '../../domain/path';
import type { PathProgress, SessionOutcome } from '../../domain/pathProgress';
import { layoutStyles, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { LandscapeHero } from '../art/LandscapeHero';
import { LANDSCAPES } from '../art/landscapeShapes';
import { Trail } from '../art/Trail';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ClosingHeader } from './ClosingHeader';
import { TaskCard } from './TaskCard';

interface Props {
  path: Path;
  session: Session;
  progress: PathProgress;
  outcome: SessionOutcome;
  currentStreak: number;
  /** The answer to the session's takeaway prompt, unless it was left blank. */
  takeaway: string | undefined;
}

/** The content of the closing screen. It expects the dark theme. */
export function ClosingSummary({
  path,
  session,
  progress,
  outcome,
  currentStreak,
  takeaway,
}: Props): ReactNode {
  const { t } = useTranslation(['paths', 'common']);
  const { colors } = useTheme();
  return (
    <>
      <LandscapeHero pathId={path.id} aspectRatio={1.6}>
        <Trail
          // Restarts the animation if the refetched progress arrives after the first render.
          key={progress.completedCount}
          pathId={path.id}
          completionFlags={progress.completionFlags}
          animatedIndex={session.order - 1}
        />
      </LandscapeHero>
      <View>
        <LinearGradient
          colors={[LANDSCAPES[path.id].colors.ground, colors.background]}
          style={styles.ground}
        />
        <View style={[layoutStyles.column, styles.content]}>
          <ClosingHeader
            path={path}
            session={session}
            outcome={outcome}
            percentage={progress.percentage}
            currentStreak={currentStreak}
          />
          <TaskCard
            task={session.task}
            variant={progress.nextSession ? 'beforeNext' : 'ongoing'}
          />
          {takeaway !== undefined && (
            <Card>
              <AppText variant="overline" tone="secondary">
                {t('closing.takeaway')}
              </AppText>
              <AppText variant="quote" selectable>
                {t('common:quoted', { text: takeaway })}
              </AppText>
            </Card>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Overlaps the landscape by a point, which hides a seam at fractional heights.
  ground: { position: 'absolute', top: -1, left: 0, right: 0, height: 240 },
  content: { gap: SPACING.md },
});
