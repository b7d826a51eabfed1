import { createDefaultSettings, type Settings } from '../../domain/settings';
import type { SqlConnection } from '../connection';
import { insertRows } from '../insertRows';

type BooleanColumn = 'reminderEnabled' | 'hapticsEnabled' | 'lockEnabled';
type SettingsRow = Omit<Settings, BooleanColumn> &
  Record<BooleanColumn, number>;

/** Returns the defaults, created at `timestamp`, until the row is first written. */
export async function getSettings(
  connection: SqlConnection,
  timestamp: string
): Promise<Settings> {
  const [row] = await connection.selectRows<SettingsRow>(
    `SELECT disclaimerAcceptedAt, activePathId, reminderEnabled, reminderTime,
       quoteOffset, appearance, hapticsEnabled, lockEnabled, helpRegion, createdAt
     FROM settings`
  );
  if (!row) return createDefaultSettings(timestamp);
  return {
    ...row,
    reminderEnabled: Boolean(row.reminderEnabled),
    hapticsEnabled: Boolean(row.hapticsEnabled),
    lockEnabled: Boolean(row.lockEnabled),
  };
}

export async function updateSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
  timestamp: string
): Promise<Settings> {
  const settings = {
    ...(await getSettings(connection, timestamp)),
    ...changes,
  };
  const row = {
    ...settings,
    id: 1,
    reminderEnabled: Number(settings.reminderEnabled),
    hapticsEnabled: Number(settings.hapticsEnabled),
    lockEnabled: Number(settings.lockEnabled),
  };
  await insertRows(connection, 'settings', [row], 'overwrite');
  return settings;
}
