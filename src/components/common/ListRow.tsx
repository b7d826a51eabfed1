import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layoutStyles, SIZES, SPACING } from '../../theme/layout';
import { getMaxFontScale } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Fits a ten-letter word at the default text size.
const MIN_TEXT_WIDTH = 78;

interface Props {
  title: string;
  subtitle?: string | undefined;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

/** With large text, `trailing` moves to a second line before a word would break. */
export function ListRow({
  title,
  subtitle,
  leading,
  onPress,
  trailing = onPress && (
    <Icon name="chevron-forward" size={18} tone="secondary" />
  ),
}: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, getMaxFontScale('bodySemibold'));
  const content = (
    <>
      {leading}
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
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
  row: {
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm + 2,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
