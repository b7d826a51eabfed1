/** The part of an RTK Query result that `QueryBoundary` reads. */
export interface QueryResult<Data> {
  data?: Data | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Merges `queries` into one result, which has data once all of them have. */
export function combineQueries<Data extends Record<string, unknown>>(queries: {
  [Key in keyof Data]: QueryResult<Data[Key]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(queries);
  const failedEntries = entries.filter(([, query]) => query.isError);
  const hasAllData = entries.every(([, query]) => query.data !== undefined);
  const dataEntries = entries.map(([key, query]) => [key, query.data]);
  return {
    data: hasAllData ? Object.fromEntries(dataEntries) : undefined,
    isError: failedEntries.length > 0,
    refetch: () => failedEntries.forEach(([, query]) => query.refetch()),
  };
}
