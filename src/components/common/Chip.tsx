import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccentName } from '../../theme/colors';
import { layoutStyles, RADII, SIZES, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  accessibilityLabel?: string;
  accent?: AccentName;
  leading?: ReactNode;
  /** Makes a pressable chip a checkbox. */
  isSelected?: boolean;
  onPress?: (() => void) | undefined;
  /** Replaces the text element that shows `label`. */
  children?: ReactNode;
}

/** A 36-point pill inside a 44-point touch target. Lay chips out with `ChipGroup`. */
export function Chip({
  label,
  accessibilityLabel = label,
  accent,
  leading,
  isSelected,
  onPress,
  children,
}: Props): ReactNode {
  const { colors, accents } = useTheme();
  const tone = isSelected ? 'blue' : accent;
  const backgroundColor = tone ? accents[tone].tint : colors.input;
  const isCheckbox = isSelected !== undefined;
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {isSelected ? <Icon name="checkmark" size={16} tone="blue" /> : leading}
      {children ?? (
        <AppText
          variant={tone ? 'labelSemibold' : 'label'}
          tone={tone ?? 'primary'}
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
      )}
    </View>
  );

  if (!onPress) return <View style={styles.target}>{pill}</View>;
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      isChoice={isCheckbox}
      onPress={onPress}
      style={styles.target}
    >
      {pill}
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { paddingVertical: SPACING.xs, maxWidth: '100%' },
  pill: {
    minWidth: SIZES.touchTarget,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
