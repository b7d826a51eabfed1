export type SqlValue = string | number | null;

/** One open SQLite connection. Repositories receive it from `Database`. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(script: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** `Entity` as stored, with each of `JsonColumn` serialised to JSON text. */
export type StoredRow<Entity, JsonColumn extends keyof Entity> = Omit<
  Entity,
  JsonColumn
> &
  Record<JsonColumn, string>;
