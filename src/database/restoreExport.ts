import type { ExportContent } from '../domain/exportFormat';
import type { SqlConnection } from './connection';
import { mergeUserRecords } from './mergeUserRecords';
import { getSettings, updateSettings } from './repositories/settings';
import { writeWidgetConfig } from './repositories/widgetConfig';

/** Merges `content` and deletes nothing. Of the settings, it only fills an unset active path. */
export async function restoreExport(
  connection: SqlConnection,
  content: ExportContent,
  timestamp: string
): Promise<void> {
  await mergeUserRecords(connection, content);
  if (content.widgetConfig) {
    await writeWidgetConfig(connection, content.widgetConfig, 'keepNewer');
  }
  const storedSettings = await getSettings(connection, timestamp);
  if (storedSettings.activePathId === null) {
    const { activePathId } = content.settings;
    await updateSettings(connection, { activePathId }, timestamp);
  }
}
