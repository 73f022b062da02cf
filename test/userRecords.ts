import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getDatabase } from '@/state/database';

import { advanceTime, launchApp } from './appHarness';
import { createFakeFiles } from './fakes/files';
import { createFakeReminders } from './fakes/reminders';
import { createSqlConnection } from './fakes/sqlConnection';

export function readFixture(name: string) {
  return readFileSync(path.join(__dirname, 'fixtures', name));
}

export function readBackupFixture() {
  return JSON.parse(readFixture('backup-v1.json').toString());
}

export function readUserRecords() {
  return getDatabase().read((db) => db.userRecords.selectAll());
}

/** Launches on the fixture database, in which every table has a row. */
export async function launchAppWithData(serviceOverrides = {}) {
  jest.useRealTimers();
  const connection = await createSqlConnection(readFixture('database-v1.sqlite'));
  const services = await launchApp({
    connection,
    openSqlConnection: async () => connection,
    files: createFakeFiles(),
    reminders: createFakeReminders(),
    ...serviceOverrides,
  });
  await advanceTime(0);
  return services;
}

/** The rows of every table, read without the app's queries. */
export function dumpTables({ database }) {
  const [{ values }] = database.exec("select name from sqlite_master where type = 'table'");
  return Object.fromEntries(
    values.map(([name]) => [
      name,
      database.exec(`select * from ${name} order by 1`)[0]?.values ?? [],
    ]),
  );
}

/** Fails the first statement of `operation`, then the second, until it succeeds. Returns them. */
export async function failEachStatement(connection, operation, checkAfterFailure) {
  const failedStatements = [];
  for (let failingIndex = 0; ; failingIndex += 1) {
    let statementIndex = 0;
    connection.failWhen = (sql) =>
      statementIndex++ === failingIndex && failedStatements.push(sql) > 0;
    const [{ status }] = await Promise.allSettled([operation()]);
    connection.failWhen = () => false;
    const wasFailureInjected = failedStatements.length > failingIndex;
    expect(status).toBe(wasFailureInjected ? 'rejected' : 'fulfilled');
    if (!wasFailureInjected) return failedStatements;
    checkAfterFailure();
  }
}
