import * as v from 'valibot';

import { createIntegerSchema, timestampSchema } from './fieldSchemas';

export const MIN_WIDGET_OPACITY = 5;
export const MAX_WIDGET_OPACITY = 100;

export const widgetConfigSchema = v.object({
  opacity: createIntegerSchema(MIN_WIDGET_OPACITY, MAX_WIDGET_OPACITY),
  updatedAt: timestampSchema,
});

export type WidgetConfig = v.InferOutput<typeof widgetConfigSchema>;
