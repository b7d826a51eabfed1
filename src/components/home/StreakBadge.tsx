import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RECENT_DAY_COUNT, type StreakSummary } from '../../domain/activity';
import { applyOpacity, FIXED_COLORS } from '../../theme/colors';
import { layoutStyles, RADII, SIZES, SPACING } from '../../theme/layout';
import { ColorSchemeContext } from '../../theme/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface Props {
  streak: StreakSummary;
  onPress: () => void;
}

/** Drawn on a landscape. A lapsed streak also shows the recent active days, if there are any. */
export function StreakBadge({ streak, onPress }: Props): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'streak' });
  const { currentStreak, bestStreak, recentActiveDayCount } = streak;
  const showsRecentDays = currentStreak === 0 && recentActiveDayCount > 0;
  const current = t('current', { count: currentStreak });
  const summary = t('summary', { current, bestStreak });
  const recent = t('recent', {
    activeDayCount: recentActiveDayCount,
    dayCount: RECENT_DAY_COUNT,
  });

  return (
    <ColorSchemeContext value="dark">
      <Touchable
        aria-label={
          showsRecentDays ? t('lapsedSummary', { summary, recent }) : summary
        }
        onPress={onPress}
        style={styles.target}
      >
        <View style={styles.badge}>
          <Icon name="flame" size={16} tone="gold" />
          <View style={layoutStyles.shrink}>
            <AppText variant="label">
              <AppText variant="labelSemibold">{current}</AppText>
              {t('best', { bestStreak })}
            </AppText>
            {showsRecentDays && <AppText variant="caption">{recent}</AppText>}
          </View>
        </View>
      </Touchable>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.field,
    backgroundColor: applyOpacity(FIXED_COLORS.backdrop, 0.55),
  },
});
