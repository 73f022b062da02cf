export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement, and returns each row as an array in column order. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
}

/** Another browser tab holds the database's exclusive file lock. */
export class DatabaseLockedError extends Error {}
