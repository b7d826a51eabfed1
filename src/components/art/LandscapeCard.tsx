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
  children: ReactNode;
}

/** A card with a landscape above its text. */
export function LandscapeCard({
  pathId,
  aspectRatio = 2,
  completionFlags,
  children,
}: Props): ReactNode {
  return (
    <Card isFullBleed>
      <Landscape pathId={pathId} style={{ aspectRatio }}>
        {completionFlags && (
          <Trail pathId={pathId} completionFlags={completionFlags} />
        )}
      </Landscape>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACING.lg, gap: SPACING.xs },
});
