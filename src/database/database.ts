import type { SqlConnection } from './connection';
import { migrateDatabase } from './migrate';
import { runTransaction } from './transaction';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/** The first task connects and migrates. If that fails, the next task tries again. */
export interface Database {
  runRead<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction, which rolls back if `task` throws. */
  runWrite<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

/**
 * Runs all tasks one at a time, in call order. They share one connection, so an
 * overlapping statement would otherwise join another task's transaction.
 */
export function createDatabase(
  openConnection: () => Promise<SqlConnection>
): Database {
  let connection: SqlConnection | null = null;
  let isMigrated = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function getMigratedConnection(): Promise<SqlConnection> {
    connection ??= await openConnection();
    if (!isMigrated) {
      // Overwrites deleted content. WAL mode would keep a copy in the -wal file.
      await connection.executeScript('PRAGMA secure_delete = ON');
      // A page then holds several entries, so a search makes fewer reads. It affects a new file only.
      await connection.executeScript('PRAGMA page_size = 16384');
      await migrateDatabase(connection);
      isMigrated = true;
    }
    return connection;
  }

  function enqueueTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    const result = queueTail.then(getMigratedConnection).then(task);
    // The caller receives the rejection through `result`; the queue continues.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    runRead: enqueueTask,
    runWrite: task => enqueueTask(migrated => runTransaction(migrated, task)),
  };
}
