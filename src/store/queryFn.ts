import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';

import type { SqlConnection } from '../database/connection';
import type { SaveTime } from '../domain/fieldSchemas';
import type { Page } from '../domain/page';
import type { Services } from '../services/types';
import { getSaveTime } from './getSaveTime';

type QueryFn<Result, Argument> = (
  argument: Argument,
  queryApi: { extra: unknown }
) => Promise<{ data: Result } | { error: SerializedError }>;

/** Adapts `task` to RTK Query, which expects errors as values. */
export function createQueryFn<Result, Argument>(
  task: (services: Services, argument: Argument) => Promise<Result>
): QueryFn<Result, Argument> {
  return async (argument, { extra }) => {
    try {
      const result = await task(extra as Services, argument);
      // RTK Query rejects `undefined` as data, which a void task returns.
      return { data: (result ?? null) as Result };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}

export function createReadFn<Result, Argument>(
  task: (connection: SqlConnection, argument: Argument) => Promise<Result>
): QueryFn<Result, Argument> {
  return createQueryFn(({ database }, argument) =>
    database.runRead(connection => task(connection, argument))
  );
}

/** Runs `task` in one transaction. */
export function createWriteFn<Result, Argument>(
  task: (
    connection: SqlConnection,
    argument: Argument,
    saveTime: SaveTime
  ) => Promise<Result>
): QueryFn<Result, Argument> {
  return createQueryFn(({ database, clock }, argument) => {
    const saveTime = getSaveTime(clock);
    return database.runWrite(connection =>
      task(connection, argument, saveTime)
    );
  });
}

/** The `infiniteQueryOptions` of every paged list. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
};
