import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Circle, Line, Path } from 'react-native-svg';

import { FIXED_COLORS } from '../../theme/colors';
import type { Point } from './landscapeShapes';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedLine = Animated.createAnimatedComponent(Line);
const AnimatedPath = Animated.createAnimatedComponent(Path);

const { trail: GOLD, onFill: WHITE } = FIXED_COLORS;
const FLAG_HEIGHT = 24;
const RIPPLE_RADIUS = 28;

export interface Timing {
  delayMs: number;
  durationMs: number;
}

interface PointProps {
  point: Point;
  /** `null` draws the part in its final state. */
  timing: Timing | null;
}

interface SegmentProps extends PointProps {
  /** Where the animation towards `point` starts. */
  origin: Point;
}

/** Runs from 0 to 1 after mounting. With reduced motion, Reanimated jumps to 1. */
function useProgress(timing: Timing | null): SharedValue<number> {
  const progress = useSharedValue(timing ? 0 : 1);
  const { delayMs = 0, durationMs = 0 } = timing ?? {};
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: durationMs })));
  }, [progress, delayMs, durationMs]);
  return progress;
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function SolidSegment({
  origin,
  point,
  timing,
}: SegmentProps): ReactNode {
  const progress = useProgress(timing);
  const animatedProps = useAnimatedProps(() => {
    const { x, y } = interpolatePoint(origin, point, progress.get());
    return { x2: x, y2: y };
  });
  return (
    <AnimatedLine
      x1={origin.x}
      y1={origin.y}
      stroke={GOLD}
      strokeWidth={2.5}
      strokeLinecap="round"
      animatedProps={animatedProps}
    />
  );
}

export function NextMarker({ origin, point, timing }: SegmentProps): ReactNode {
  const progress = useProgress(timing);
  const animatedProps = useAnimatedProps(() => {
    const { x, y } = interpolatePoint(origin, point, progress.get());
    return { cx: x, cy: y };
  });
  return (
    <AnimatedCircle
      r={6.5}
      fill={WHITE}
      stroke={WHITE}
      strokeOpacity={0.2}
      strokeWidth={13}
      animatedProps={animatedProps}
    />
  );
}

export function Ripple({ point, timing }: PointProps): ReactNode {
  const progress = useProgress(timing);
  const animatedProps = useAnimatedProps(() => ({
    r: RIPPLE_RADIUS * progress.get(),
    fillOpacity: 1 - progress.get(),
  }));
  return (
    <AnimatedCircle
      cx={point.x}
      cy={point.y}
      fill={GOLD}
      animatedProps={animatedProps}
    />
  );
}

export function SummitFlag({ point, timing }: PointProps): ReactNode {
  const progress = useProgress(timing);
  const animatedProps = useAnimatedProps(() => {
    const height = FLAG_HEIGHT * progress.get();
    const width = height * 0.65;
    const drop = height * 0.22;
    return {
      d: `M${point.x} ${point.y}v${-height}l${width} ${drop}l${-width} ${drop}Z`,
    };
  });
  return (
    <AnimatedPath
      fill={GOLD}
      stroke={GOLD}
      strokeWidth={2}
      strokeLinejoin="round"
      animatedProps={animatedProps}
    />
  );
}
