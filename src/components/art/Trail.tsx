import type { ReactNode } from 'react';
import { Circle, G, Line } from 'react-native-svg';

import type { PathId } from '../../domain/path';
import { FIXED_COLORS } from '../../theme/colors';
import { LANDSCAPES, type Point } from './landscapeShapes';

const { trail: GOLD, onFill: WHITE } = FIXED_COLORS;

const SOLID_LINE = { stroke: GOLD, strokeWidth: 2.5 };
const DOTTED_LINE = {
  stroke: WHITE,
  strokeOpacity: 0.65,
  strokeWidth: 1.5,
  strokeDasharray: '1 5',
};

interface Props {
  pathId: PathId;
  /** Whether each session is completed, in session order. */
  completionFlags: readonly boolean[];
}

/** The session markers of a path. Place it inside its `Landscape`. */
export function Trail({ pathId, completionFlags }: Props): ReactNode {
  const { trail, colors } = LANDSCAPES[pathId];
  const nextIndex = completionFlags.indexOf(false);

  function renderSegment(end: Point, index: number): ReactNode {
    const start = trail[index - 1];
    if (!start) return null;
    const isEndReached = completionFlags[index] || index === nextIndex;
    const isSolid = completionFlags[index - 1] && isEndReached;
    return (
      <Line
        key={index}
        x1={start.x}
        y1={start.y}
        x2={end.x}
        y2={end.y}
        strokeLinecap="round"
        {...(isSolid ? SOLID_LINE : DOTTED_LINE)}
      />
    );
  }

  function renderMarker({ x, y }: Point, index: number): ReactNode {
    if (completionFlags[index]) {
      return <Circle key={index} cx={x} cy={y} r={4.5} fill={GOLD} />;
    }
    if (index === nextIndex) {
      return (
        <G key={index} fill={WHITE}>
          <Circle cx={x} cy={y} r={13} opacity={0.2} />
          <Circle cx={x} cy={y} r={6.5} />
        </G>
      );
    }
    return (
      <Circle
        key={index}
        cx={x}
        cy={y}
        r={3.5}
        fill={colors.peak}
        stroke={WHITE}
        strokeOpacity={0.8}
        strokeWidth={1.5}
      />
    );
  }

  return (
    <>
      <G>{trail.map(renderSegment)}</G>
      <G>{trail.map(renderMarker)}</G>
    </>
  );
}
