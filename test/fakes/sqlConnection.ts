import initSqlJs from 'sql.js';

/** Real SQLite in memory. `failWhen` makes the statements that it matches reject. */
export async function createSqlConnection(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  const connection = {
    database,
    failWhen: (_sql: string): boolean => false,
    async executeScript(sql: string) {
      database.exec(sql);
    },
    async executeStatement(sql: string, parameters = []) {
      if (connection.failWhen(sql)) throw new Error(`Injected failure for: ${sql}`);
      return database.exec(sql, parameters)[0]?.values ?? [];
    },
  };
  return connection;
}
