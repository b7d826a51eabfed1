import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Card } from './Card';

/** A card of rows with a 44-point leading element, divided by inset lines. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View
              style={[styles.divider, { backgroundColor: colors.border }]}
            />
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1, marginLeft: SIZES.touchTarget + SPACING.md },
});
