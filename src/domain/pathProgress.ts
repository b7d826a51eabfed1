import type { LocalDate } from './localDate';
import type { Path, Session } from './path';

/** The latest completion of each completed session, keyed by session id. */
export type CompletedSessions = Record<
  string,
  { completedAt: string; localDate: LocalDate }
>;

export interface PathProgress {
  /** Whether each session is completed, in session order. */
  completionFlags: boolean[];
  completedCount: number;
  percentage: number;
  /** The first session that is not completed; `null` on a finished path. */
  nextSession: Session | null;
}

export function getPathProgress(
  { sessions }: Path,
  completedSessions: CompletedSessions
): PathProgress {
  const completionFlags = sessions.map(({ id }) => id in completedSessions);
  const completedCount = completionFlags.filter(Boolean).length;
  return {
    completionFlags,
    completedCount,
    percentage: Math.round((completedCount / sessions.length) * 100),
    nextSession: sessions.find(({ id }) => !(id in completedSessions)) ?? null,
  };
}

export function isPathFinished(
  { sessions }: Path,
  completedSessions: CompletedSessions
): boolean {
  return sessions.every(({ id }) => id in completedSessions);
}

/** Whether a session of `path` was completed later than `timestamp`. */
export function hasCompletionAfter(
  path: Path,
  completedSessions: CompletedSessions,
  timestamp: string
): boolean {
  return path.sessions.some(({ id }) => {
    const completion = completedSessions[id];
    return completion !== undefined && completion.completedAt > timestamp;
  });
}

/** `locked` is visual only: the preceding session is not completed. */
export type SessionStatus = 'completed' | 'next' | 'available' | 'locked';

export function getSessionStatus(
  { id, order }: Session,
  { completionFlags, nextSession }: PathProgress
): SessionStatus {
  const index = order - 1;
  if (completionFlags[index]) return 'completed';
  if (id === nextSession?.id) return 'next';
  return completionFlags[index - 1] ? 'available' : 'locked';
}

/** Returns the most recently completed session of `path`, whose task is the current one. */
export function findLatestCompletedSession(
  path: Path,
  completedSessions: CompletedSessions
): Session | null {
  let latestSession: Session | null = null;
  let latestTimestamp = '';
  for (const session of path.sessions) {
    const completion = completedSessions[session.id];
    if (completion && completion.completedAt >= latestTimestamp) {
      latestSession = session;
      latestTimestamp = completion.completedAt;
    }
  }
  return latestSession;
}

/**
 * Whether opening a session of `openedPath` makes that path active. It does if
 * no path is active, or if only `openedPath` has a session left to offer.
 */
export function shouldActivatePath(
  openedPath: Path,
  activePath: Path | null,
  completedSessions: CompletedSessions
): boolean {
  if (!activePath) return true;
  return (
    isPathFinished(activePath, completedSessions) &&
    !isPathFinished(openedPath, completedSessions)
  );
}

export type SessionOutcome =
  'sessionCompleted' | 'sessionRepeated' | 'pathFinished';

/** The seventh distinct completion finishes a path, whichever session it is. */
export function getSessionOutcome(
  { nextSession }: PathProgress,
  isRepeat: boolean
): SessionOutcome {
  if (isRepeat) return 'sessionRepeated';
  return nextSession ? 'sessionCompleted' : 'pathFinished';
}
