import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '../../theme/colors';
import { layoutStyles, RADII, SIZES, SPACING } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const [, DEEP_BLUE] = FIXED_COLORS.primaryGradient;

/** The whole card is the button; the pill is its visible label. */
export function PracticeHero({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('practice');
  return (
    <Touchable onPress={onPress} style={[layoutStyles.spacedRow, styles.card]}>
      <LinearGradient
        colors={FIXED_COLORS.primaryGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={layoutStyles.shrink}>
        <AppText variant="subheading" tone="onFill">
          {t('hero.title')}
        </AppText>
        <AppText variant="label" tone="onFill">
          {t('hero.subtitle')}
        </AppText>
      </View>
      <View style={styles.pill}>
        <AppText variant="bodySemibold" style={styles.pillLabel}>
          {t('hero.action')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    rowGap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: DEEP_BLUE,
    overflow: 'hidden',
  },
  pill: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.screen,
    borderRadius: RADII.pill,
    justifyContent: 'center',
    backgroundColor: FIXED_COLORS.onFill,
  },
  pillLabel: { color: DEEP_BLUE },
});
