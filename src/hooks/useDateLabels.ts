import { useTranslation } from 'react-i18next';

import {
  getLocalDateTime,
  shiftLocalDate,
  type LocalDate,
  type LocalTime,
} from '../domain/localDate';
import {
  format12HourTime,
  formatDate,
  type DateStyle,
} from '../locales/formatDate';
import { useAppSelector } from '../store/hooks';
import { useServices } from './useServices';
import { useToday } from './useToday';

interface DateLabels {
  /** Appends the year if it is not the current one. */
  formatCalendarDate(date: LocalDate, style: DateStyle): string;
  /** "Today", "Yesterday", or the calendar date. */
  formatRelativeDate(date: LocalDate, style?: DateStyle): string;
  /** Follows the device's 12- or 24-hour setting. */
  formatTime(time: LocalTime): string;
  /** Converts a UTC timestamp to the device's current zone. */
  localiseTimestamp(timestamp: string): { date: LocalDate; time: LocalTime };
  /** "Today · 18:40". Omits the time if, in the current zone, it falls on another date. */
  formatDateAndTime(date: LocalDate, timestamp: string): string;
}

export function useDateLabels(): DateLabels {
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const today = useToday();
  const timeZone = useAppSelector(state => state.localTime.timeZone);

  const labels: DateLabels = {
    formatCalendarDate(date, style) {
      const year = date.slice(0, 4);
      const label = formatDate(date, style);
      return today.startsWith(year) ? label : `${label} ${year}`;
    },
    formatRelativeDate(date, style = 'dayMonth') {
      if (date === today) return t('today');
      if (date === shiftLocalDate(today, -1)) return t('yesterday');
      return labels.formatCalendarDate(date, style);
    },
    formatTime: time =>
      deviceLocale.uses24HourClock() ? time : format12HourTime(time),
    localiseTimestamp: timestamp =>
      getLocalDateTime(new Date(timestamp), timeZone),
    formatDateAndTime(date, timestamp) {
      const local = labels.localiseTimestamp(timestamp);
      const dateLabel = labels.formatRelativeDate(date);
      return local.date === date
        ? `${dateLabel} · ${labels.formatTime(local.time)}`
        : dateLabel;
    },
  };
  return labels;
}
