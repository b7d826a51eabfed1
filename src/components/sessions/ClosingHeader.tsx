import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Path, Session } from '../../domain/path';
import type { SessionOutcome } from '../../domain/pathProgress';
import { PATH_ACCENTS } from '../../theme/accents';
import { SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';

interface Props {
  path: Path;
  session: Session;
  outcome: SessionOutcome;
  percentage: number;
  currentStreak: number;
}

export function ClosingHeader({
  path,
  session: { order },
  outcome,
  percentage,
  currentStreak,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const isPathFinished = outcome === 'pathFinished';
  const total = path.sessions.length;
  return (
    <View style={styles.header}>
      <AppText variant="overline" tone={PATH_ACCENTS[path.id]} isCentered>
        {isPathFinished
          ? t('closing.pathProgress', { title: path.title })
          : t('closing.progress', { order, total, percentage })}
      </AppText>
      <AppText role="heading" variant="title" isCentered>
        {t(`closing.title.${outcome}`)}
      </AppText>
      {isPathFinished && (
        <AppText tone="secondary" isCentered>
          {t('closing.pathMessage')}
        </AppText>
      )}
      <Chip
        label={t('closing.streak', { dayCount: currentStreak })}
        accent="gold"
        leading={<Icon name="flame" size={16} tone="gold" />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
});
