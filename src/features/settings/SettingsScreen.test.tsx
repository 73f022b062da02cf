import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { startTodayWorkout } from '@/state/session/start';
import { updateSettings, useSettings } from '@/state/settings';

import { SettingsScreen } from './SettingsScreen';
import { advanceTime } from '../../../test/appHarness';
import { launchAppWithData, readFixture } from '../../../test/userRecords';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

let services;

async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await act(() => advanceTime(0));
}

async function confirmDeletion() {
  await pressText('Delete all data');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete');
  await pressText('Delete everything');
}

function failCommits() {
  services.connection.failWhen = (sql) => sql === 'commit';
}

beforeEach(async () => {
  services = await launchAppWithData();
  services.files.choose(readFixture('backup-v1.json'));
  render(<SettingsScreen />);
  await act(() => advanceTime(0));
});

test('without a billing service, a notice replaces the purchase controls', () => {
  expect(screen.getByText('Subscriptions are not available in this build.')).toBeOnTheScreen();
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('a failed restore is reported', async () => {
  await pressText('Restore a backup');
  failCommits();
  await pressText('Replace my data');
  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
});

test('a file that cannot be read is reported', async () => {
  services.files.picked.readBytes.mockRejectedValue(new Error('I/O error'));
  await pressText('Restore a backup');
  expect(screen.getByText(/The file could not be opened/)).toBeOnTheScreen();
});

test('a failed deletion is reported', async () => {
  failCommits();
  await confirmDeletion();
  expect(screen.getByText(/could not be fully deleted/)).toBeOnTheScreen();
});

test('a deletion during a session asks to end the session', async () => {
  await act(startTodayWorkout);
  await confirmDeletion();
  expect(screen.getByText('Finish or stop your session first.')).toBeOnTheScreen();
});

test.each(['Export diary', 'Save a backup'])('a failure of "%s" is reported', async (label) => {
  const showToast = jest.spyOn(Toast, 'show').mockClear();
  jest.spyOn(services.files, 'exportFile').mockRejectedValue(new Error('Disk full'));
  await pressText(label);
  expect(showToast).toHaveBeenCalledWith({
    type: 'error',
    text1: expect.stringContaining('could not be created'),
  });
});

test('pacing can be switched off while the voice is off', async () => {
  await act(() => updateSettings({ voiceOn: false, spokenPacingOn: true }));
  await pressText('Spoken pacing');
  expect(useSettings.getState().spokenPacingOn).toBe(false);
});
