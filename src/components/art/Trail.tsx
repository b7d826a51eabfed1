import type { ReactNode } from 'react';
import { Circle, G, Polyline } from 'react-native-svg';

import type { PathId } from '../../domain/path';
import { FIXED_COLORS } from '../../theme/colors';
import { DURATIONS } from '../../theme/layout';
import { LANDSCAPES, type Point } from './landscapeShapes';
import {
  NextMarker,
  Ripple,
  SolidSegment,
  SummitFlag,
  type Timing,
} from './TrailParts';

const { trail: GOLD, onFill: WHITE } = FIXED_COLORS;

// The delay lets the screen transition end first.
const CLIMB_TIMING: Timing = { delayMs: 500, durationMs: 1_000 };

interface Props {
  pathId: PathId;
  /** Whether each session is completed, in session order. */
  completionFlags: readonly boolean[];
  /**
   * The index of a session that was just finished. The segment above it is
   * animated, or the whole trail if the path is finished.
   */
  animatedIndex?: number;
}

/** The session markers of a path. Place it inside its `Landscape`. */
export function Trail({
  pathId,
  completionFlags,
  animatedIndex,
}: Props): ReactNode {
  const { trail, colors } = LANDSCAPES[pathId];
  const nextIndex = completionFlags.indexOf(false);
  const isFinished = trail.every((_, index) => completionFlags[index]);

  /** Returns the timing of the part that starts at the marker `index`. */
  function getTiming(index: number): Timing | null {
    if (animatedIndex === undefined) return null;
    if (!isFinished) return index === animatedIndex ? CLIMB_TIMING : null;
    return {
      delayMs: CLIMB_TIMING.delayMs + index * DURATIONS.medium,
      durationMs: DURATIONS.medium,
    };
  }

  function renderSegment(point: Point, index: number): ReactNode {
    const origin = trail[index - 1];
    const isReached = completionFlags[index] || index === nextIndex;
    if (!origin || !completionFlags[index - 1] || !isReached) return null;
    return (
      <SolidSegment
        key={index}
        origin={origin}
        point={point}
        timing={getTiming(index - 1)}
      />
    );
  }

  function renderMarker(point: Point, index: number): ReactNode {
    if (completionFlags[index]) {
      const hasFlag = isFinished && index === trail.length - 1;
      const timing = getTiming(index);
      return (
        <G key={index}>
          {index === animatedIndex && <Ripple point={point} timing={timing} />}
          {hasFlag && <SummitFlag point={point} timing={timing} />}
          <Circle cx={point.x} cy={point.y} r={4.5} fill={GOLD} />
        </G>
      );
    }
    if (index === nextIndex) {
      return (
        <NextMarker
          key={index}
          origin={trail[index - 1] ?? point}
          point={point}
          timing={getTiming(index - 1)}
        />
      );
    }
    return (
      <Circle
        key={index}
        cx={point.x}
        cy={point.y}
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
      <Polyline
        points={trail.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={WHITE}
        strokeOpacity={0.65}
        strokeWidth={1.5}
        strokeDasharray="1 5"
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G>{trail.map(renderSegment)}</G>
      <G>{trail.map(renderMarker)}</G>
    </>
  );
}
