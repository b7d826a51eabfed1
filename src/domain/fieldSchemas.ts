import * as v from 'valibot';

import { isLocalDate, type LocalDate } from './localDate';
import { isBlank, removeNulCharacters } from './text';

/** The moment of a write, as a UTC timestamp and as the user's calendar date. */
export interface SaveTime {
  timestamp: string;
  localDate: LocalDate;
}

const ID_LIMIT = 100;

// Within these bounds, a date has a four-digit year in every time zone.
const MIN_DATE = '1900-01-01';
const MAX_DATE = '3000-01-01';

export function createTextSchema(limit: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(removeNulCharacters),
    v.maxCodePoints(limit)
  );
}

export function createRequiredTextSchema(
  limit: number
): v.GenericSchema<string> {
  return v.pipe(
    createTextSchema(limit),
    v.check(text => !isBlank(text), 'Expected non-blank text')
  );
}

export function createIntegerSchema(
  minimum: number,
  maximum: number
): v.GenericSchema<number> {
  return v.pipe(
    v.number(),
    v.integer(),
    v.minValue(minimum),
    v.maxValue(maximum)
  );
}

export const idSchema = createRequiredTextSchema(ID_LIMIT);

export const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(isLocalDate, 'Expected an existing calendar date'),
  v.minValue(MIN_DATE),
  v.maxValue(MAX_DATE)
);

/** Outputs `toISOString` format, in which timestamps sort correctly as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check(
    text => isLocalDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    'Expected an existing date and time'
  ),
  v.transform(text => new Date(text).toISOString()),
  v.minValue(MIN_DATE),
  v.maxValue(MAX_DATE)
);
