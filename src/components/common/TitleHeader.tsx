import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { layoutStyles, SPACING } from '../../theme/layout';
import { TYPOGRAPHY } from '../../theme/typography';
import { AppText } from './AppText';

interface Props {
  overline: string;
  title: string;
  /** Shrinks the title to fit beside the controls, or moves it below them on a compact screen. */
  hasLongTitle?: boolean;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

const LONG_TITLE_SCALE = 0.92;

const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  style: { fontSize: TYPOGRAPHY.title.fontSize * LONG_TITLE_SCALE },
};

/** An overline above a large title. */
export function TitleHeader({
  overline,
  title,
  hasLongTitle = false,
  children,
}: Props): ReactNode {
  const isCompact = useIsCompact();
  const overlineText = (
    <AppText variant="overline" tone="secondary" style={layoutStyles.shrink}>
      {overline}
    </AppText>
  );
  const titleText = (
    <AppText
      role="heading"
      variant="title"
      {...(hasLongTitle && !isCompact && SINGLE_LINE_PROPS)}
    >
      {title}
    </AppText>
  );

  if (hasLongTitle && isCompact) {
    return (
      <View>
        <View style={[styles.row, styles.wrapping]}>
          {overlineText}
          <View style={[styles.row, styles.trailing]}>{children}</View>
        </View>
        {titleText}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={layoutStyles.fill}>
        {overlineText}
        {titleText}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Controls that do not fit beside the overline move above it.
  wrapping: { flexWrap: 'wrap-reverse' },
  trailing: { flexGrow: 1, justifyContent: 'flex-end' },
});
