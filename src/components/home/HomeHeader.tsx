import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getDayPeriod } from '../../domain/dayPeriod';
import type { LocalDate } from '../../domain/localDate';
import { formatDate } from '../../locales/formatDate';
import { RADII, SIZES, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { TitleHeader } from '../common/TitleHeader';
import { Touchable } from '../common/Touchable';

interface Props {
  today: LocalDate;
  hour: number;
  onOpenHelp: () => void;
  onOpenSettings: () => void;
}

export function HomeHeader({
  today,
  hour,
  onOpenHelp,
  onOpenSettings,
}: Props): ReactNode {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  return (
    <TitleHeader
      overline={formatDate(today, 'weekdayDayMonth')}
      title={t(`greeting.${getDayPeriod(hour)}`)}
      hasLongTitle
    >
      <Touchable
        onPress={onOpenHelp}
        style={[
          styles.helpButton,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <AppText variant="label">{t('help')}</AppText>
      </Touchable>
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={onOpenSettings}
      />
    </TitleHeader>
  );
}

const styles = StyleSheet.create({
  helpButton: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
});
