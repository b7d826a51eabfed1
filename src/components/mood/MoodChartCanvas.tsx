import {
  Canvas,
  Circle,
  Group,
  Line,
  LinearGradient,
  Path,
  vec,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { buildCurvePath, type Coordinates } from '../../domain/moodChart';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

// With less width than this for each point, hollow markers would overlap.
const MIN_SPARSE_POINT_WIDTH = 9;

const SPARSE_SIZES = { lineWidth: 2.5, markerRadius: 4, holeRadius: 2 };
const DENSE_SIZES = { lineWidth: 1.5, markerRadius: 2, holeRadius: 0 };

interface Props {
  width: number;
  height: number;
  points: readonly Coordinates[];
  gridLineYs: readonly number[];
  selectedPoint: Coordinates | undefined;
}

export function MoodChartCanvas({
  width,
  height,
  points,
  gridLineYs,
  selectedPoint,
}: Props): ReactNode {
  const { colors, accents } = useTheme();
  const color = accents.blue.fill;
  const { lineWidth, markerRadius, holeRadius } =
    width / points.length < MIN_SPARSE_POINT_WIDTH ? DENSE_SIZES : SPARSE_SIZES;
  const baselineY = Math.max(...gridLineYs);
  const curvePath = buildCurvePath(points);
  const areaPath = `${curvePath}V${baselineY}H${points[0]?.x}Z`;

  return (
    <Canvas style={{ width, height }}>
      {gridLineYs.map(y => (
        <Line
          key={y}
          p1={vec(0, y)}
          p2={vec(width, y)}
          color={colors.border}
          strokeWidth={1}
        />
      ))}
      <Path path={areaPath}>
        <LinearGradient
          start={vec(0, 0)}
          end={vec(0, baselineY)}
          colors={[applyOpacity(color, 0.35), applyOpacity(color, 0)]}
        />
      </Path>
      <Path
        path={curvePath}
        color={color}
        style="stroke"
        strokeWidth={lineWidth}
        strokeJoin="round"
      />
      {points.map(({ x, y }) => (
        <Group key={x}>
          <Circle cx={x} cy={y} r={markerRadius} color={color} />
          <Circle cx={x} cy={y} r={holeRadius} color={colors.card} />
        </Group>
      ))}
      {selectedPoint && (
        <Group color={color}>
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={9}
            opacity={0.25}
          />
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={5} />
        </Group>
      )}
    </Canvas>
  );
}
