import * as v from 'valibot';

import type { ActivityDay } from './activity';
import { timestampSchema } from './fieldSchemas';
import { settingsSchema } from './settings';
import { userRecordsSchema } from './userRecords';
import { widgetConfigSchema } from './widgetConfig';

export const EXPORT_SCHEMA_VERSION = 1;

/** A restore holds the whole file in memory, so a larger one is refused unread. */
export const MAX_EXPORT_MEGABYTES = 100;
export const MAX_EXPORT_BYTE_COUNT = MAX_EXPORT_MEGABYTES * 1_000_000;

/** Omits `activityDays`, which a restore recomputes from the records. */
export const exportContentSchema = v.object({
  schemaVersion: v.literal(EXPORT_SCHEMA_VERSION),
  exportedAt: timestampSchema,
  settings: settingsSchema,
  widgetConfig: v.nullish(widgetConfigSchema, null),
  ...userRecordsSchema.entries,
});

/** What a restore reads from a file. */
export type ExportContent = v.InferOutput<typeof exportContentSchema>;

/** What an export writes to a file. */
export interface ExportDocument extends ExportContent {
  activityDays: ActivityDay[];
}
