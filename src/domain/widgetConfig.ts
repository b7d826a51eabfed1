import * as v from 'valibot';

import { createIntegerSchema, timestampSchema } from './fieldSchemas';

export const MIN_WIDGET_OPACITY = 5;
export const MAX_WIDGET_OPACITY = 100;

const opacitySchema = createIntegerSchema(
  MIN_WIDGET_OPACITY,
  MAX_WIDGET_OPACITY
);

export const widgetConfigSchema = v.object({
  opacity: opacitySchema,
  updatedAt: timestampSchema,
});

export type WidgetConfig = v.InferOutput<typeof widgetConfigSchema>;

const widgetStateSchema = v.object({
  opacity: v.nullish(opacitySchema, MAX_WIDGET_OPACITY),
  quoteOffset: v.nullish(v.pipe(v.number(), v.safeInteger()), 0),
});

/** All that the app shares with the widgets, which never open the database. */
export type WidgetState = v.InferOutput<typeof widgetStateSchema>;

/** Fills absent fields with their defaults, and throws if a field is invalid. */
export function parseWidgetState(storedValue: unknown): WidgetState {
  return v.parse(widgetStateSchema, storedValue);
}
