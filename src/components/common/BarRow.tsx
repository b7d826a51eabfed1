import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string | ReactElement;
  valueText: string;
  accessibilityLabel: string;
  /** Puts the bar below the label, as a compact screen always does. */
  isStacked?: boolean;
  /** Omitted on a compact screen, where the label needs the width. */
  leading?: ReactNode;
  onPress?: () => void;
  /** A `ProgressBar` or a `SegmentedBar`. */
  children: ReactNode;
}

/** One row of a horizontal bar chart. */
export function BarRow({
  label,
  valueText,
  accessibilityLabel,
  isStacked = false,
  leading,
  onPress,
  children,
}: Props): ReactNode {
  const isCompact = useIsCompact();
  const isInline = !isStacked && !isCompact;
  const content = (
    <>
      {!isCompact && leading}
      <View style={styles.body}>
        <View style={layoutStyles.row}>
          <View style={isInline ? styles.inlineLabel : layoutStyles.fill}>
            {typeof label === 'string' ? (
              <AppText variant="label">{label}</AppText>
            ) : (
              label
            )}
          </View>
          {isInline && children}
          <AppText variant="labelSemibold" style={styles.value}>
            {valueText}
          </AppText>
        </View>
        {!isInline && <View style={layoutStyles.row}>{children}</View>}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[layoutStyles.row, styles.touchTarget]}
    >
      {content}
    </Touchable>
  ) : (
    <View
      accessible
      role="group"
      aria-label={accessibilityLabel}
      style={layoutStyles.row}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZES.touchTarget },
  body: { flex: 1, gap: SPACING.xs, paddingVertical: 6 },
  inlineLabel: { width: 84 },
  value: { minWidth: 24, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
