import type { SqlConnection } from '../../src/database/connection';
import { NEWER_DATABASE_ERROR_NAME } from '../../src/database/migrate';
import { openSqliteConnection } from '../../src/services/sqliteConnection';
import { interceptConnection } from '../fakes/interceptConnection';

// Startup and the widget listener read these two tables before any screen does.
const SCREEN_READ = /^SELECT(?![^]*FROM (settings|widget_config))/;

// The settings have no loading state.
const SUSPENDABLE_READ = /^SELECT(?![^]*FROM settings$)/;

// An autosave precedes most saves, and would otherwise consume the failure.
const RECORD_WRITE =
  /^(INSERT INTO|UPDATE|DELETE FROM) (?!editor_drafts|session_drafts)/;

export const faults = {
  /** `open`, `version`, `read`, `write`, `export` or `pick`. It fails once. */
  failingOperation: null as string | null,
  /** Once set, the next read never ends, which holds a screen's loading state. */
  suspendsReads: false,
  statementCount: 0,
};

export function throwIfFailing(operation: string, errorName = 'Error'): void {
  if (faults.failingOperation !== operation) return;
  faults.failingOperation = null;
  const error = new Error(`Injected failure of operation ${operation}`);
  error.name = errorName;
  throw error;
}

export async function openFaultyConnection(): Promise<SqlConnection> {
  throwIfFailing('open');
  throwIfFailing('version', NEWER_DATABASE_ERROR_NAME);
  return interceptConnection(await openSqliteConnection(), async sql => {
    faults.statementCount += 1;
    // After a scenario has opened the connection, the startup read fails instead.
    throwIfFailing('open');
    if (RECORD_WRITE.test(sql)) throwIfFailing('write');
    if (SCREEN_READ.test(sql)) throwIfFailing('read');
    if (faults.suspendsReads && SUSPENDABLE_READ.test(sql)) {
      await new Promise(() => undefined);
    }
  });
}
