import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDate, LocalTime } from '../domain/localDate';

const PATTERNS = {
  weekdayDayMonth: 'EEEE d MMMM',
  dayMonth: 'd MMMM',
  shortDayMonth: 'd MMM',
  month: 'MMMM',
  shortMonth: 'MMM',
  weekday: 'EEEE',
  shortWeekday: 'EEE',
  weekdayInitial: 'EEEEE',
  day: 'd',
} as const;

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle): string {
  return format(parseISO(date), PATTERNS[style]);
}

export function format12HourTime(time: LocalTime): string {
  return format(parseISO(`2000-01-01T${time}`), 'h:mm aaa');
}
