import type { SaveTime } from '../domain/fieldSchemas';
import { getLocalDateTime } from '../domain/localDate';
import type { Clock } from '../services/types';

export function getSaveTime(clock: Clock): SaveTime {
  const now = clock.getNow();
  return {
    timestamp: now.toISOString(),
    localDate: getLocalDateTime(now, clock.getTimeZone()).date,
  };
}
