import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles, SPACING } from '../../theme/layout';
import { AppText } from './AppText';

interface Props {
  overline: string;
  title: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** An overline above a large title. */
export function TitleHeader({ overline, title, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <View style={layoutStyles.fill}>
        <AppText variant="overline" tone="secondary">
          {overline}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
