import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/services/sql';

export type Orm = SqliteRemoteDatabase;

export function createOrm(connection: SqlConnection): Orm {
  return drizzle(async (sql, parameters: SqlValue[], method) => {
    const rows = await connection.executeStatement(sql, parameters);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}
