import type { LocalDate } from '../domain/localDate';
import { useAppSelector } from '../store/hooks';

/** Changes at local midnight and on return to the foreground. */
export function useToday(): LocalDate {
  return useAppSelector(state => state.localTime.today);
}
