export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlDatabase {
  /** Runs any number of statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
