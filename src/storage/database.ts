import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import { createTaskQueue } from '@/domain/taskQueue';
import type { SqlConnection, SqlValue } from '@/services/sql';

/** The database or a transaction on it. Every query function takes one first. */
export type Db = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export type DbOperation<Result> = (db: Db) => Promise<Result>;

/** An operation must use the `db` that it is given: a nested `read` or `write` would deadlock. */
export interface Database {
  read<Result>(operation: DbOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: DbOperation<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const db = drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeStatement(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
  // There is one connection, so an unqueued statement would join another operation's transaction.
  const enqueueTask = createTaskQueue();
  return {
    read: (operation) => enqueueTask(() => operation(db)),
    write: (operation) => enqueueTask(() => db.transaction(operation)),
  };
}
