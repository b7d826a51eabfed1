import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

const LINE_WIDTHS = ['100%', '85%', '55%'] as const;

/** Two loose pages, for the empty journal. */
export function JournalIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <View>
      <Card style={[styles.page, styles.backPage]}>{null}</Card>
      <Card style={[styles.page, styles.frontPage]}>
        <IconTile icon="lock-closed" accent="blue" />
        {LINE_WIDTHS.map(width => (
          <View
            key={width}
            style={[styles.line, { width, backgroundColor: colors.track }]}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: 124, height: 132, borderRadius: RADII.field },
  backPage: {
    position: 'absolute',
    left: SPACING.xl,
    transform: [{ rotate: '9deg' }],
  },
  frontPage: { left: -SPACING.sm, transform: [{ rotate: '-4deg' }] },
  line: { height: 8, borderRadius: RADII.pill },
});
