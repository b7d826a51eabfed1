import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string | undefined;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} tone="secondary" />
  ),
}: Props): ReactNode {
  const content = (
    <>
      {leading}
      <View style={layoutStyles.fill}>
        <AppText variant="bodySemibold">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="label" tone="secondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  const rowStyle = [layoutStyles.row, styles.row];
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm + 2 },
});
