import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PathId } from '../../domain/path';
import { useIsCompact } from '../../hooks/useIsCompact';
import { SIZES, SPACING } from '../../theme/layout';
import { Landscape } from '../art/Landscape';
import { LANDSCAPES } from '../art/landscapeShapes';
import { Trail } from '../art/Trail';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';

interface Props {
  /** Defaults to the night landscape. */
  pathId?: PathId | undefined;
  /** Draws the session markers, and makes the landscape a button. */
  trail?: {
    completionFlags: readonly boolean[];
    label: string;
    onPress: () => void;
  };
  /** Shown in the sky. */
  badge?: ReactNode;
  children: ReactNode;
}

// Centred on the trail, so that cropping to a low view keeps its markers and flag.
const TRAIL_VIEW_BOX = '0 0 360 194';

/** A landscape above `children`. It takes the height that the rest of Home leaves free. */
export function HeroCard({
  pathId = 'direction',
  trail,
  badge,
  children,
}: Props): ReactNode {
  const isCompact = useIsCompact();
  const skyStyle = { backgroundColor: LANDSCAPES[pathId].colors.skyTop };
  const landscape = (
    <>
      <View style={isCompact ? styles.fullHeight : styles.minimumHeight} />
      <Landscape
        pathId={pathId}
        {...(!isCompact && { viewBox: TRAIL_VIEW_BOX })}
        style={StyleSheet.absoluteFill}
      >
        {trail && (
          <Trail pathId={pathId} completionFlags={trail.completionFlags} />
        )}
      </Landscape>
    </>
  );

  return (
    <Card isFullBleed style={!isCompact && [styles.growing, styles.card]}>
      <View style={[styles.growing, skyStyle]}>
        <View
          style={[styles.badge, isCompact ? styles.aboveSky : styles.overSky]}
        >
          {badge}
        </View>
        {trail ? (
          <Touchable
            aria-label={trail.label}
            onPress={trail.onPress}
            style={styles.growing}
          >
            {landscape}
          </Touchable>
        ) : (
          <View style={styles.growing}>{landscape}</View>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: 480 },
  growing: { flexGrow: 1 },
  minimumHeight: { aspectRatio: 2.35 },
  fullHeight: { aspectRatio: 1.8 },
  badge: { zIndex: 1, alignSelf: 'flex-start', margin: SPACING.md },
  overSky: { position: 'absolute' },
  // With large text the badge is as wide as the card, and would cover the summit.
  aboveSky: { minHeight: SIZES.touchTarget, marginBottom: -SPACING.md },
  body: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
