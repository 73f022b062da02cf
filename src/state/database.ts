import { getServices } from '@/services';
import { createDatabase, type Database } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrate';

let database: Database | undefined;

export async function openDatabase(): Promise<void> {
  const connection = await getServices().openSqlConnection();
  await migrateDatabase(connection);
  database = createDatabase(connection);
}

export function getDatabase(): Database {
  if (!database) throw new Error('getDatabase() was called before openDatabase() resolved.');
  return database;
}
