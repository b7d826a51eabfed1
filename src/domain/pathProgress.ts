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
