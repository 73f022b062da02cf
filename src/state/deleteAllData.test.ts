import { DEFAULT_SETTINGS } from '@/domain/settings';

import { deleteAllData } from './deleteAllData';
import { useDisclaimerStore } from './disclaimer';
import { SessionOpenError } from './overwriteUserData';
import { startTodayWorkout } from './session/start';
import { useSessionStore } from './session/store';
import { useSettings } from './settings';
import { getTodayWorkout } from './todayWorkout';
import { relaunchApp } from '../../test/appHarness';
import {
  dumpTables,
  failEachStatement,
  launchAppWithData,
  readUserRecords,
} from '../../test/userRecords';

let services;
let inboxFileNames;

beforeEach(async () => {
  inboxFileNames = new Set();
  services = await launchAppWithData({
    shortcutInbox: {
      addListener: () => {},
      listFiles: async () => [...inboxFileNames].map((name) => ({ name, text: '' })),
      deleteFile: async (name) => void inboxFileNames.delete(name),
    },
  });
});

test('empties every table but the entitlement', async () => {
  await deleteAllData();
  const filledTables = Object.entries(dumpTables(services.connection)).filter(
    ([, rows]) => rows.length > 0,
  );
  expect(filledTables.map(([name]) => name)).toEqual(['entitlements']);
});

test('resets the stores', async () => {
  await deleteAllData();
  expect(useSettings.getState()).toEqual(DEFAULT_SETTINGS);
  expect(useSessionStore.getState()).toEqual({ session: null, resumable: null });
  expect(getTodayWorkout()).toEqual({ status: 'noProgram' });
});

test('cancels the reminders', async () => {
  expect(services.reminders.triggers).toHaveLength(2);
  await deleteAllData();
  expect(services.reminders.triggers).toEqual([]);
});

test('deletes temporary files', async () => {
  await deleteAllData();
  expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('deletes queued shortcut entries', async () => {
  inboxFileNames.add('pain.json');
  await deleteAllData();
  expect(inboxFileNames.size).toBe(0);
});

test('returns to onboarding, also after a relaunch', async () => {
  await deleteAllData();
  await relaunchApp(services);
  expect(useDisclaimerStore.getState().isAccepted).toBe(false);
});

test('is refused while a session is open', async () => {
  await startTodayWorkout();
  const expected = await readUserRecords();
  await expect(deleteAllData()).rejects.toBeInstanceOf(SessionOpenError);
  expect(await readUserRecords()).toEqual(expected);
});

test('changes nothing when any statement fails', async () => {
  const readState = () => [
    dumpTables(services.connection),
    useSettings.getState(),
    useDisclaimerStore.getState(),
    services.reminders.triggers,
  ];
  const expected = readState();
  const failedStatements = await failEachStatement(services.connection, deleteAllData, () =>
    expect(readState()).toEqual(expected),
  );
  expect(failedStatements.at(-1)).toBe('commit');
});

test.each([
  ['files', 'deleteTemporaryFiles'],
  ['shortcutInbox', 'listFiles'],
  ['flags', 'removeItem'],
])('rejects when %s.%s fails, and succeeds on retry', async (serviceName, methodName) => {
  jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error('I/O error'));
  await expect(deleteAllData()).rejects.toThrow('I/O error');
  expect(useDisclaimerStore.getState().isAccepted).toBe(true);
  await deleteAllData();
  expect(useDisclaimerStore.getState().isAccepted).toBe(false);
});
