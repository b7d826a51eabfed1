import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  accent?: AccentName;
  style?: StyleProp<ViewStyle>;
}

/** A link-like action with a full-size touch target. */
export function TextButton({
  label,
  onPress,
  icon,
  accent = 'blue',
  style,
}: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={18} tone={accent} />}
      <AppText
        variant="labelSemibold"
        tone={accent}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
