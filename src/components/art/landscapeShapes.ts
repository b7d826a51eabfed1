import type { PathId } from '../../domain/path';
import landscapes from './landscapes.json';

export interface Point {
  x: number;
  y: number;
}

/** Coordinates and SVG path data on a canvas of 360 × 200 units. */
interface LandscapeShapes {
  colors: {
    skyTop: string;
    skyMiddle: string;
    horizon: string;
    sun: string;
    sunGlow: string;
    farRidge: string;
    litFace: string;
    peak: string;
    ground: string;
  };
  sun: Point;
  stars: string;
  farRidge: string;
  peak: string;
  litFace: string;
  nearRidge: string;
  trees: string;
  /** One point per session, from the foot to the summit. */
  trail: Point[];
}

export const LANDSCAPES: Record<PathId, LandscapeShapes> = landscapes;
