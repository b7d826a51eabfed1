import type { Path, PathId, Session } from '../../domain/path';
import { findById } from '../findById';
import anger from './anger.json';
import anxiety from './anxiety.json';
import confidence from './confidence.json';
import direction from './direction.json';
import discipline from './discipline.json';

export const PATHS = [
  anger,
  discipline,
  anxiety,
  confidence,
  direction,
] as readonly Path[];

export const SESSIONS: readonly Session[] = PATHS.flatMap(
  path => path.sessions
);

export function getPath(id: PathId): Path {
  return findById(PATHS, id);
}

export function getSession(id: string): Session {
  return findById(SESSIONS, id);
}
