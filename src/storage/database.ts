import type { LocalDate } from '@/domain/localDate';
import { createTaskQueue } from '@/domain/taskQueue';
import type { SqlConnection } from '@/services/sql';

import type { Db } from './repositories';
import { selectStartupData, type StartupData } from './startupData';

export type { Db };

export type DbOperation<Result> = (db: Db) => Promise<Result>;

/** An operation must use the `db` that it is given: a nested `read` or `write` would deadlock. */
export interface Database {
  readStartupData(firstRecentDate: LocalDate): Promise<StartupData>;
  read<Result>(operation: DbOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction. */
  write<Result>(operation: DbOperation<Result>): Promise<Result>;
}

/** The only import of the repositories' code, which keeps Drizzle out of start-up. */
export function importRepositories() {
  return import('./repositories');
}

export function createDatabase(connection: SqlConnection): Database {
  // There is one connection, so an unqueued statement would join another operation's transaction.
  const enqueueTask = createTaskQueue();
  let loadedDb: Db | undefined;

  function runOperation<Result>(operation: DbOperation<Result>): Promise<Result> {
    return enqueueTask(async () => {
      loadedDb ??= (await importRepositories()).createDb(connection);
      return operation(loadedDb);
    });
  }

  return {
    readStartupData: (firstRecentDate) =>
      enqueueTask(() => selectStartupData(connection, firstRecentDate)),
    read: runOperation,
    write: (operation) => runOperation((db) => db.runTransaction(() => operation(db))),
  };
}
