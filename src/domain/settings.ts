import * as v from 'valibot';

import { timestampSchema } from './fieldSchemas';
import { PATH_IDS } from './path';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = v.object({
  disclaimerAcceptedAt: v.nullish(timestampSchema, null),
  activePathId: v.nullish(v.picklist(PATH_IDS), null),
  reminderEnabled: v.optional(v.boolean(), false),
  reminderTime: v.optional(v.pipe(v.string(), v.isoTime()), '20:00'),
  quoteOffset: v.optional(v.pipe(v.number(), v.safeInteger()), 0),
  appearance: v.optional(v.picklist(APPEARANCES), 'system'),
  hapticsEnabled: v.optional(v.boolean(), true),
  lockEnabled: v.optional(v.boolean(), false),
  /** The region chosen on the Help screen; `null` follows the device. */
  helpRegion: v.nullish(v.string(), null),
  createdAt: timestampSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export function createDefaultSettings(createdAt: string): Settings {
  return v.parse(settingsSchema, { createdAt });
}
