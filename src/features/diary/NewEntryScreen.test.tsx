import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { getDatabase } from '@/state/database';

import { NewEntryScreen } from './NewEntryScreen';
import { advanceTime, launchApp } from '../../../test/appHarness';

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() }, useNavigation: jest.fn() }));
jest.mock('@/state/useLeaveGuard', () => ({ useLeaveGuard: jest.fn() }));

beforeEach(async () => {
  await launchApp();
  render(<NewEntryScreen />);
  await act(() => advanceTime(0));
});

function pressControl(role, name) {
  return act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
    await advanceTime(0);
  });
}

async function saveAndReadEntries() {
  await pressControl('button', 'Save');
  return getDatabase().read((db) => db.diaryEntries.selectPage({ limit: 10 }));
}

test('unanswered stiffness and headache are stored as null', async () => {
  expect(await saveAndReadEntries()).toMatchObject([{ stiffness: null, headache: null }]);
});

test('the answer No is stored as false', async () => {
  await pressControl('radio', 'No');
  expect(await saveAndReadEntries()).toMatchObject([{ headache: false }]);
});

test('a cleared headache answer is stored as null', async () => {
  await pressControl('radio', 'Yes');
  await pressControl('button', 'Clear selection · Headache');
  expect(await saveAndReadEntries()).toMatchObject([{ headache: null }]);
});
