import {
  parseWidgetState,
  type WidgetConfig,
  type WidgetState,
} from '../../domain/widgetConfig';
import type { SqlConnection } from '../connection';
import { insertRows, type ConflictPolicy } from '../insertRows';

export async function getWidgetConfig(
  connection: SqlConnection
): Promise<WidgetConfig | null> {
  const [row] = await connection.selectRows<WidgetConfig>(
    'SELECT opacity, updatedAt FROM widget_config'
  );
  return row ?? null;
}

export async function getWidgetState(
  connection: SqlConnection
): Promise<WidgetState> {
  const [row] = await connection.selectRows(
    `SELECT (SELECT opacity FROM widget_config) AS opacity,
       (SELECT quoteOffset FROM settings) AS quoteOffset`
  );
  return parseWidgetState(row);
}

export function writeWidgetConfig(
  connection: SqlConnection,
  config: WidgetConfig,
  policy: ConflictPolicy
): Promise<void> {
  const row = { ...config, id: 1 };
  return insertRows(connection, 'widget_config', [row], policy);
}
