import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PathId } from '../../domain/path';
import { SPACING } from '../../theme/layout';
import { Card } from '../common/Card';
import { Landscape } from './Landscape';
import { Trail } from './Trail';

interface Props {
  pathId: PathId;
  aspectRatio?: number;
  /** Draws the trail. */
  completionFlags?: readonly boolean[];
  /** Shown above the landscape. */
  header?: ReactNode;
  children: ReactNode;
}

/** A card with a landscape above its text. */
export function LandscapeCard({
  pathId,
  aspectRatio = 2,
  completionFlags,
  header,
  children,
}: Props): ReactNode {
  return (
    <Card isFullBleed>
      {header && <View style={styles.text}>{header}</View>}
      <Landscape pathId={pathId} style={{ aspectRatio }}>
        {completionFlags && (
          <Trail pathId={pathId} completionFlags={completionFlags} />
        )}
      </Landscape>
      <View style={styles.text}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { padding: SPACING.lg, gap: SPACING.xs },
});
