import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Omits the circle, for use inside a card or field. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isPlain = false,
  isDisabled = false,
}: Props): ReactNode {
  const { colors } = useTheme();
  const circleStyle = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
  };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        !isPlain && circleStyle,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} tone={isPlain ? 'secondary' : 'primary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
