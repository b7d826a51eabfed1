import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { FIXED_COLORS } from '../../theme/colors';
import { layoutStyles, RADII, SIZES, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText, getToneColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: IconName;
  /** 44 points high instead of 52. */
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner. Use it for work that can take over a second. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const GRADIENTS = {
  primary: FIXED_COLORS.primaryGradient,
  danger: FIXED_COLORS.dangerGradient,
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const theme = useTheme();
  const gradient = variant === 'secondary' ? null : GRADIENTS[variant];
  const tone = gradient ? 'onFill' : 'blue';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: gradient?.[0] ?? theme.accents.blue.tint },
        isSmall && styles.small,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {gradient && (
        <LinearGradient
          colors={gradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {isBusy && (
        <ActivityIndicator aria-hidden color={getToneColor(theme, tone)} />
      )}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <AppText
        variant="bodySemibold"
        tone={tone}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    overflow: 'hidden',
  },
  gradient: { position: 'absolute', inset: 0 },
  small: { minHeight: SIZES.touchTarget },
  disabled: { opacity: 0.45 },
});
