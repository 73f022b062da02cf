import type { SqlConnection } from '@/services/sql';

import createTables from './migrations/0000_create_tables.sql';

/** Append only. `PRAGMA user_version` is the number of migrations that a database has had. */
const MIGRATIONS: readonly string[] = [createTables];

export class DatabaseTooNewError extends Error {}

export async function migrateDatabase(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(row?.[0]);
  if (storedVersion > migrations.length) {
    throw new DatabaseTooNewError(
      `user_version is ${storedVersion}, but this build supports at most ${migrations.length}.`,
    );
  }
  for (let version = storedVersion; version < migrations.length; version += 1) {
    await connection.executeScript('BEGIN');
    try {
      await connection.executeScript(
        `${migrations[version]}\nPRAGMA user_version = ${version + 1}; COMMIT;`,
      );
    } catch (error) {
      await connection.executeScript('ROLLBACK');
      throw error;
    }
  }
}
