import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/localDate';
import type { Session } from '../../domain/path';
import type { SessionStatus } from '../../domain/pathProgress';
import { useDateLabels } from '../../hooks/useDateLabels';
import { useIsCompact } from '../../hooks/useIsCompact';
import { PATH_ACCENTS } from '../../theme/accents';
import { layoutStyles, RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SessionBadge } from './SessionBadge';

interface Props {
  session: Session;
  status: SessionStatus;
  completionDate: LocalDate | undefined;
  /** Whether the session has a draft. */
  isStarted: boolean;
  onPress: () => void;
}

export function SessionRow({
  session: { pathId, order, title, minutes },
  status,
  completionDate,
  isStarted,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation('paths');
  const { accents } = useTheme();
  const { formatCalendarDate } = useDateLabels();
  const isCompact = useIsCompact();
  const accent = PATH_ACCENTS[pathId];
  const hasLock = status === 'locked' && !isStarted;

  function getSubtitle(): string {
    if (completionDate) {
      const date = formatCalendarDate(completionDate, 'shortDayMonth');
      return t(isStarted ? 'row.repeating' : 'row.completed', { date });
    }
    if (isStarted) return t('row.started');
    if (hasLock) return t('row.locked', { minutes, previousOrder: order - 1 });
    return t(status === 'next' ? 'row.next' : 'row.available', { minutes });
  }

  const subtitle = getSubtitle();
  return (
    <Touchable
      aria-label={t('row.label', { order, title, subtitle })}
      onPress={onPress}
      style={[
        layoutStyles.row,
        styles.row,
        status === 'next' && { backgroundColor: accents[accent].tint },
      ]}
    >
      <SessionBadge order={order} status={status} accent={accent} />
      <View style={layoutStyles.fill}>
        <AppText variant="bodySemibold">{title}</AppText>
        <AppText variant="label" tone={isStarted ? accent : 'secondary'}>
          {subtitle}
        </AppText>
      </View>
      {!isCompact && (
        <Icon
          name={hasLock ? 'lock-open-outline' : 'chevron-forward'}
          size={18}
          tone="secondary"
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: SPACING.sm,
    borderRadius: RADII.field,
  },
});
