import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { countRecords, MAX_BACKUP_BYTES } from '@/domain/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { exportBackup, pickBackup, restoreBackup } from './backup';
import { deleteAllData } from './deleteAllData';
import { SessionOpenError } from './overwriteUserData';
import { startTodayWorkout } from './session/start';
import { useSessionStore } from './session/store';
import { useSettings } from './settings';
import { getTodayWorkout } from './todayWorkout';
import { launchApp } from '../../test/appHarness';
import { createFakeFiles } from '../../test/fakes/files';
import { createFakeReminders } from '../../test/fakes/reminders';
import { userRecordsArbitrary } from '../../test/recordArbitraries';
import {
  dumpTables,
  failEachStatement,
  launchAppWithData,
  readBackupFixture,
  readUserRecords,
} from '../../test/userRecords';

const FIXTURE = readBackupFixture();

let services;

async function exportText() {
  await exportBackup();
  return services.files.exported.at(-1).text;
}

async function restoreText(text) {
  services.files.choose(text);
  await restoreBackup((await pickBackup()).backup);
}

function indexTablesById({ settings, ...tables }) {
  const entries = Object.entries(tables).map(([name, rows]) => [
    name,
    Object.fromEntries(rows.map((row) => [row.id, row])),
  ]);
  return { settings, ...Object.fromEntries(entries) };
}

function repeatRow(row, length) {
  return Array.from({ length }, () => ({ ...row, id: randomUUID() }));
}

describe('on a phone with data', () => {
  beforeEach(async () => {
    services = await launchAppWithData();
  });

  test('backup, delete all and restore give identical data', async () => {
    await fc.assert(
      fc.asyncProperty(userRecordsArbitrary, async (records) => {
        await restoreBackup(records);
        const text = await exportText();
        await deleteAllData();
        await restoreText(text);
        expect(indexTablesById(await readUserRecords())).toEqual(indexTablesById(records));
      }),
      { numRuns: 30 },
    );
  });

  test('the exported file equals the fixture, which has no entitlement', async () => {
    expect(JSON.parse(await exportText())).toEqual({ ...FIXTURE, createdAt: Date.now() });
  });

  test('the preview counts what would be replaced', async () => {
    services.files.choose(JSON.stringify({ ...FIXTURE, sessionLogs: [] }));
    expect((await pickBackup()).deviceCounts).toEqual({
      sessionCount: 4,
      entryCount: 3,
      routineCount: 1,
    });
  });

  test('a cancelled picker gives no preview', async () => {
    expect(await pickBackup()).toBeNull();
  });

  test('a file over the limit is refused without being read', async () => {
    services.files.choose('');
    services.files.picked.sizeBytes = MAX_BACKUP_BYTES + 1;
    await expect(pickBackup()).rejects.toMatchObject({ problem: 'tooLarge' });
    expect(services.files.picked.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    ['valid', JSON.stringify(FIXTURE)],
    ['invalid', '{}'],
  ])('the copy of a picked %s file is released', async (_, text) => {
    services.files.choose(text);
    await Promise.allSettled([pickBackup()]);
    expect(services.files.picked.release).toHaveBeenCalledTimes(1);
  });

  test('a restore keeps the entitlement', async () => {
    const { entitlements } = dumpTables(services.connection);
    await restoreBackup(FIXTURE);
    expect(dumpTables(services.connection).entitlements).toEqual(entitlements);
  });

  test('a restore drops the resumable session', async () => {
    await restoreBackup(FIXTURE);
    expect(useSessionStore.getState().resumable).toBeNull();
    expect(dumpTables(services.connection).checkpoints).toEqual([]);
  });

  test('a restore is refused while a session is open', async () => {
    await startTodayWorkout();
    const expected = await readUserRecords();
    await expect(restoreBackup({ ...FIXTURE, sessionLogs: [] })).rejects.toBeInstanceOf(
      SessionOpenError,
    );
    expect(await readUserRecords()).toEqual(expected);
  });

  test('a restore that fails at any statement changes nothing', async () => {
    const readState = () => [
      dumpTables(services.connection),
      useSettings.getState(),
      useSessionStore.getState(),
      services.reminders.triggers,
    ];
    const expected = readState();
    const backup = {
      ...FIXTURE,
      settings: DEFAULT_SETTINGS,
      sessionLogs: FIXTURE.sessionLogs.slice(1),
    };
    const failedStatements = await failEachStatement(
      services.connection,
      () => restoreBackup(backup),
      () => expect(readState()).toEqual(expected),
    );
    expect(failedStatements.at(-1)).toBe('commit');
  });

  test('ten years of data take under half the size limit, and restore whole', async () => {
    const sessionLogs = repeatRow(FIXTURE.sessionLogs[0], 7300);
    const diaryEntries = repeatRow({ ...FIXTURE.diaryEntries[1], note: 'x'.repeat(500) }, 3650);
    const text = JSON.stringify({ ...FIXTURE, sessionLogs, diaryEntries });
    expect(Buffer.byteLength(text)).toBeLessThan(MAX_BACKUP_BYTES / 2);
    await restoreText(text);
    expect(countRecords(await readUserRecords())).toMatchObject({
      sessionCount: 7300,
      entryCount: 3650,
    });
  });
});

describe('a restore on a new phone', () => {
  beforeEach(async () => {
    services = await launchApp({
      files: createFakeFiles(),
      reminders: createFakeReminders('undetermined'),
    });
    await restoreText(JSON.stringify(FIXTURE));
  });

  test('shows the program day and the settings at once', () => {
    expect(getTodayWorkout().dayIndex).toBe(3);
    expect(useSettings.getState()).toEqual(FIXTURE.settings);
  });

  test('asks for the notification permission and schedules the reminders', () => {
    expect(services.reminders.triggers).toEqual([
      { weekday: 1, time: '08:30' },
      { weekday: 3, time: '08:30' },
    ]);
  });

  test('grants no subscription', () => {
    expect(dumpTables(services.connection).entitlements).toEqual([]);
  });
});
