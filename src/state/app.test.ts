import Toast from 'react-native-toast-message';

import { DatabaseLockedError } from '@/services/sql';

import { useAppStore } from './app';
import { updateSettings, useSettings } from './settings';
import { launchApp, relaunchApp } from '../../test/appHarness';

let services;

beforeEach(async () => {
  services = await launchApp();
  await updateSettings({ timingPercent: 120 });
});

test('a setting survives a relaunch', async () => {
  useSettings.setState(useSettings.getInitialState());
  await relaunchApp(services);
  expect(useSettings.getState().timingPercent).toBe(120);
});

test('a setting that cannot be written is reverted and reported', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  services.connection.failWhen = (sql) => sql.startsWith('insert');
  await updateSettings({ timingPercent: 80 });
  expect(useSettings.getState().timingPercent).toBe(120);
  expect(showToast).toHaveBeenCalledWith(expect.objectContaining({ type: 'error' }));
});

test('a database that cannot be read gives an error status and is not wiped', async () => {
  services.connection.failWhen = () => true;
  await relaunchApp(services);
  expect(useAppStore.getState().status).toBe('loadFailed');
  expect(services.connection.database.exec('select value from settings')[0].values).toEqual([
    ['120'],
  ]);
});

test('a database from a newer version is refused', async () => {
  await services.connection.executeScript('PRAGMA user_version = 999');
  await relaunchApp(services);
  expect(useAppStore.getState().status).toBe('databaseTooNew');
});

test('a database that another tab holds has its own status', async () => {
  services.openSqlConnection = () => Promise.reject(new DatabaseLockedError());
  await relaunchApp(services);
  expect(useAppStore.getState().status).toBe('databaseLocked');
});
