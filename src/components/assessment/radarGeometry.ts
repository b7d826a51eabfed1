import type { Point } from '../art/landscapeShapes';

export const LABEL_SIZE = { width: 104, height: 36 };

const LABEL_GAP = 6;
// The width of the longest label at the left or right edge.
const SIDE_LABEL_WIDTH = 66;
const MAX_RADIUS = 150;

/** Returns the largest radius that leaves room for the side labels within `chartWidth`. */
export function getRadarRadius(chartWidth: number): number {
  const radius = chartWidth / 2 - SIDE_LABEL_WIDTH - LABEL_GAP;
  return Math.min(radius, MAX_RADIUS);
}

export function getRadarHeight(radius: number): number {
  return 2 * (radius + LABEL_GAP + LABEL_SIZE.height);
}

/** Returns an offset from the centre. Axis 0 points up, and the rest follow clockwise. */
export function getAxisPoint(
  axisIndex: number,
  axisCount: number,
  distance: number
): Point {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  return { x: Math.sin(angle) * distance, y: -Math.cos(angle) * distance };
}

/** Returns the offset of a label's centre, just outside the end of its axis. */
export function getLabelCenter(
  axisIndex: number,
  axisCount: number,
  radius: number
): Point {
  const { x, y } = getAxisPoint(axisIndex, axisCount, radius + LABEL_GAP);
  return {
    x: x + (Math.sign(Math.round(x)) * SIDE_LABEL_WIDTH) / 2,
    y: y + (Math.sign(Math.round(y)) * LABEL_SIZE.height) / 2,
  };
}

/** Returns closed SVG path data. */
export function buildPolygonPath(points: readonly Point[]): string {
  const coordinates = points.map(
    ({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`
  );
  return `M ${coordinates.join(' L ')} Z`;
}
