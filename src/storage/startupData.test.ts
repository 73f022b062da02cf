import fc from 'fast-check';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getDatabase } from '@/state/database';

import { createOrm } from './repositories/orm';
import { checkpoints, entitlements } from './schema';
import { selectStartupData } from './startupData';
import { launchApp, readStartupData } from '../../test/appHarness';
import { createSqlConnection } from '../../test/fakes/sqlConnection';
import { buildLog, storeHistory } from '../../test/historyRecords';
import { userRecordsArbitrary } from '../../test/recordArbitraries';
import { readFixture } from '../../test/userRecords';

test('an empty database gives the defaults', async () => {
  await launchApp();
  expect(await readStartupData()).toEqual({
    settings: DEFAULT_SETTINGS,
    entitlement: FREE_ENTITLEMENT,
    checkpoint: null,
    userData: { enrollments: [], activeRanges: [], recentSessionCounts: {}, recentRatings: [] },
  });
});

test.each([
  ['entitlement', entitlements],
  ['checkpoint', checkpoints],
])('the %s equals the row that Drizzle reads', async (key, table) => {
  jest.useRealTimers();
  const connection = await createSqlConnection(readFixture('database-v1.sqlite'));
  const [expected] = await createOrm(connection).select().from(table);
  expect((await selectStartupData(connection, '2027-01-01'))[key]).toStrictEqual(expected);
});

test('enrollments keep every field, and abandoned ones are omitted', async () => {
  await launchApp();
  await fc.assert(
    fc.asyncProperty(userRecordsArbitrary, async (records) => {
      await getDatabase().write((db) => db.userRecords.replaceAll(records));
      const { userData } = await readStartupData();
      const expected = records.enrollments.filter(({ status }) => status !== 'abandoned');
      expect(new Set(userData.enrollments)).toEqual(new Set(expected));
    }),
    { numRuns: 20 },
  );
});

test('the recent ratings are the last two answers, newest first', async () => {
  await launchApp();
  await storeHistory({
    logs: [
      buildLog('2027-01-05', { feedback: 'hard' }),
      buildLog('2027-01-03', { feedback: 'right' }),
      buildLog('2027-01-06'),
      buildLog('2027-01-04', { feedback: 'easy' }),
    ],
  });
  expect((await readStartupData()).userData.recentRatings).toEqual(['hard', 'easy']);
});

test('session logs are read through indexes only', async () => {
  const { connection } = await launchApp();
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await readStartupData();
  const [[sql, parameters]] = executeStatement.mock.calls;
  const [plan] = connection.database.exec(`explain query plan ${sql}`, parameters);
  const tableSteps = plan.values
    .map((row) => row.at(-1))
    .filter((step) => /session_logs/.test(step));
  expect(tableSteps).toEqual(Array(5).fill(expect.stringContaining('INDEX')));
});
