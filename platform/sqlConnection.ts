import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DatabaseLockedError, type SqlConnection, type SqlValue } from '@/services/sql';

const DATABASE_NAME = 'napewell.db';

async function openDatabaseFile(): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(DATABASE_NAME);
  } catch (cause) {
    if (!String(cause).includes('NoModificationAllowedError')) throw cause;
    throw new DatabaseLockedError(`${DATABASE_NAME} is open in another tab.`, { cause });
  }
}

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseFile();
  // Deleted health data is overwritten, not left in the file's free pages.
  await database.execAsync('PRAGMA secure_delete = ON');
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
