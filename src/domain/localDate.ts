/** A calendar date in the user's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time, as `HH:MM`. */
export type LocalTime = string;

/** 0 is Sunday and 6 is Saturday. */
export type Weekday = number;

export const DAYS_PER_WEEK = 7;

// Day arithmetic runs on UTC midnights, where every day has the same length.
const UTC_DAY_MS = 86_400_000;
const EPOCH_MS = Date.parse('2000-01-01');

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the date and time that a clock in `timeZone` shows at `instant`. */
export function getLocalDateTime(
  instant: Date,
  timeZone: string
): { date: LocalDate; time: LocalTime } {
  const parts = getFormatter(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(part => [part.type, part.value])
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Counts calendar days from 2000-01-01 to `date`. */
export function getDayNumber(date: LocalDate): number {
  return (Date.parse(date) - EPOCH_MS) / UTC_DAY_MS;
}

export function shiftLocalDate(date: LocalDate, dayCount: number): LocalDate {
  const shifted = new Date(Date.parse(date) + dayCount * UTC_DAY_MS);
  return shifted.toISOString().slice(0, 10);
}

export function getWeekday(date: LocalDate): Weekday {
  return new Date(date).getUTCDay();
}

/** Rejects dates such as `2027-02-30`, which `Date.parse` rolls over. */
export function isLocalDate(text: string): boolean {
  return !Number.isNaN(Date.parse(text)) && shiftLocalDate(text, 0) === text;
}
