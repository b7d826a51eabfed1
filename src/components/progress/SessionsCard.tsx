import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PATHS, SESSIONS } from '../../content/paths';
import type { Path, PathId } from '../../domain/path';
import {
  getPathProgress,
  type CompletedSessions,
} from '../../domain/pathProgress';
import { PATH_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { BarRow } from '../common/BarRow';
import { InsightCard } from '../common/InsightCard';
import { SegmentedBar } from '../common/ProgressBar';

interface Props {
  completedSessions: CompletedSessions;
  onOpenPath: (pathId: PathId) => void;
}

export function SessionsCard({
  completedSessions,
  onOpenPath,
}: Props): ReactNode {
  const { t } = useTranslation('progress');
  const completedCount = SESSIONS.filter(
    ({ id }) => id in completedSessions
  ).length;

  function renderPath(path: Path): ReactNode {
    const progress = getPathProgress(path, completedSessions);
    const counts = {
      completedCount: progress.completedCount,
      total: path.sessions.length,
    };
    return (
      <BarRow
        key={path.id}
        label={path.shortTitle}
        valueText={t('sessions.fraction', counts)}
        accessibilityLabel={t('sessions.summary', {
          path: path.shortTitle,
          ...counts,
        })}
        onPress={() => onOpenPath(path.id)}
      >
        <SegmentedBar
          filledFlags={progress.completionFlags}
          accent={PATH_ACCENTS[path.id]}
        />
      </BarRow>
    );
  }

  return (
    <InsightCard
      title={t('sessions.title')}
      caption={t('sessions.total', { completedCount, total: SESSIONS.length })}
    >
      {completedCount === 0 && (
        <AppText variant="label" tone="secondary">
          {t('sessions.empty')}
        </AppText>
      )}
      <View style={styles.rows}>{PATHS.map(renderPath)}</View>
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -SPACING.xs },
});
