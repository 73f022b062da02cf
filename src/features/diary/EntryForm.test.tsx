import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';

import { getDatabase } from '@/state/database';

import { EntryForm } from './EntryForm';
import { advanceTime, launchApp, LAUNCH_TIME } from '../../../test/appHarness';
import { buildEntry, storeHistory } from '../../../test/historyRecords';

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() }, useNavigation: jest.fn() }));
jest.mock('@/state/useLeaveGuard', () => ({ useLeaveGuard: jest.fn() }));

const ENTRY = buildEntry('2026-12-24', { source: 'shortcut', utcOffsetMinutes: 120 });

let services;

beforeEach(async () => {
  services = await launchApp();
  render(<EntryForm title="Entry" entryId={ENTRY.id} initialValues={ENTRY} />);
  // The icon font loads asynchronously.
  await act(() => advanceTime(0));
});

function fillField(label, text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function pressSave() {
  return act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime(0);
  });
}

function readEntries() {
  return getDatabase().read((db) => db.diaryEntries.selectPage({ limit: 10 }));
}

test('a new entry gets the current time and local date', async () => {
  services.clock.utcOffsetMinutes = -600;
  await pressSave();
  expect(await readEntries()).toMatchObject([
    { at: LAUNCH_TIME, localDate: '2027-01-06', utcOffsetMinutes: -600, source: 'app' },
  ]);
});

test('saving twice stores one entry', async () => {
  await pressSave();
  await pressSave();
  expect(await readEntries()).toHaveLength(1);
});

test('an edit keeps the time, the source and the untouched null values', async () => {
  await storeHistory({ entries: [ENTRY] });
  await fillField('Note', 'Better');
  await pressSave();
  expect(await readEntries()).toEqual([{ ...ENTRY, note: 'Better' }]);
});

test.each([
  ['Systolic', '120.5', 'Systolic: enter a whole number, using digits only.'],
  ['Pulse', '221', 'Pulse: enter a number from 30 to 220.'],
  ['Note', 'a'.repeat(501), 'This note is too long. The character limit is 500.'],
])('an invalid %s shows its message', async (label, text, expected) => {
  await fillField(label, text);
  await pressSave();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('correcting systolic clears the error on diastolic', async () => {
  await fillField('Systolic', '80');
  await fillField('Diastolic', '90');
  await pressSave();
  expect(screen.getByText('Diastolic must be lower than systolic.')).toBeOnTheScreen();
  await fillField('Systolic', '130');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed write is reported, and the typed text can be saved again', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  await fillField('Note', 'Stiff morning');
  services.connection.failWhen = (sql) => sql.startsWith('insert');
  await pressSave();
  expect(showToast).toHaveBeenLastCalledWith(expect.objectContaining({ type: 'error' }));
  services.connection.failWhen = () => false;
  await pressSave();
  expect(await readEntries()).toMatchObject([{ note: 'Stiff morning' }]);
});
