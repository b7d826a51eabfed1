import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
} from '@shopify/react-native-skia';
import { useEffect, type ReactNode } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { applyOpacity, type AccentName } from '../../theme/colors';
import { DURATIONS } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import type { Point } from '../art/landscapeShapes';
import { buildPolygonPath, getAxisPoint } from './radarGeometry';

interface Props {
  radius: number;
  /** One score from 0 to 100 per axis, with the colour of its marker. */
  axes: readonly { score: number; accent: AccentName }[];
  outlineScores: readonly number[] | undefined;
}

const GRID_SCORES = [25, 50, 75, 100];
const ORIGIN = { x: 0, y: 0 };
const MARKER_RADIUS = 4;
const MARKER_RING_RADIUS = 6;
const GROWTH_TIMING = { duration: 700, easing: Easing.out(Easing.cubic) };

export function RadarCanvas({ radius, axes, outlineScores }: Props): ReactNode {
  const { colors, accents } = useTheme();
  const scale = useSharedValue(0);
  const growthTransform = useDerivedValue(() => [{ scale: scale.get() }]);
  const center = radius + MARKER_RING_RADIUS;

  // The delay lets the screen's own transition finish first.
  useEffect(() => {
    scale.set(withDelay(DURATIONS.medium, withTiming(1, GROWTH_TIMING)));
  }, [scale]);

  function getScorePoint(score: number, axisIndex: number): Point {
    return getAxisPoint(axisIndex, axes.length, (radius * score) / 100);
  }

  function buildScorePath(scores: readonly number[]): string {
    return buildPolygonPath(scores.map(getScorePoint));
  }

  const scorePath = buildScorePath(axes.map(axis => axis.score));
  return (
    <Canvas style={{ width: 2 * center, height: 2 * center }}>
      <Group transform={[{ translateX: center }, { translateY: center }]}>
        <Group
          style="stroke"
          strokeWidth={1}
          color={applyOpacity(colors.textSecondary, 0.22)}
        >
          {GRID_SCORES.map(score => (
            <Path key={score} path={buildScorePath(axes.map(() => score))} />
          ))}
          {axes.map((_axis, index) => (
            <Line key={index} p1={ORIGIN} p2={getScorePoint(100, index)} />
          ))}
        </Group>
        {outlineScores && (
          <Path
            path={buildScorePath(outlineScores)}
            style="stroke"
            strokeWidth={1.5}
            color={colors.textSecondary}
          >
            <DashPathEffect intervals={[4, 4]} />
          </Path>
        )}
        <Group transform={growthTransform}>
          <Path
            path={scorePath}
            color={applyOpacity(accents.blue.fill, 0.22)}
          />
          <Path
            path={scorePath}
            style="stroke"
            strokeWidth={2}
            strokeJoin="round"
            color={accents.blue.fill}
          />
          {axes.map(({ score, accent }, index) => {
            const point = getScorePoint(score, index);
            return (
              <Group key={index}>
                <Circle c={point} r={MARKER_RING_RADIUS} color={colors.card} />
                <Circle
                  c={point}
                  r={MARKER_RADIUS}
                  color={accents[accent].fill}
                />
              </Group>
            );
          })}
        </Group>
      </Group>
    </Canvas>
  );
}
