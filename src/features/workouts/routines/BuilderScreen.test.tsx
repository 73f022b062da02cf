import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import Toast from 'react-native-toast-message';

import { getTranslator } from '@/i18n';
import { getDatabase } from '@/state/database';
import { saveSubscription } from '@/state/entitlement';
import { updateSettings } from '@/state/settings';

import { NewRoutineScreen } from './BuilderScreen';
import { LAUNCH_TIME, launchApp } from '../../../../test/appHarness';

jest.mock('expo-router', () => ({
  router: { dismissTo: jest.fn() },
  useRoute: () => ({}),
  useNavigation: jest.fn(),
}));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
// Gestures need real layout, so the browser tests cover the rows.
jest.mock('../editor/SortableItems', () => ({ SortableItems: () => null }));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('react-native-reanimated', () => ({
  useAnimatedRef: jest.requireActual('react').useRef,
}));

let services;

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function waitForSavedRoutines() {
  await waitFor(() => expect(router.dismissTo).toHaveBeenCalled());
  return getDatabase().read((db) => db.routines.selectAll());
}

beforeEach(async () => {
  jest.clearAllMocks();
  services = await launchApp();
  await saveSubscription({ productId: 'monthly', expiresAt: LAUNCH_TIME + 3_600_000 });
  render(<NewRoutineScreen />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Desk break');
  pressButton('Add exercises');
  fireEvent.press(screen.getByRole('checkbox', { name: /Shoulder roll/ }));
  pressButton('Add 1 exercise');
  await screen.findByTestId('editor-total');
});

it('reports a failed save, and keeps the draft for the next attempt', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  const expectedToast = { type: 'error', text1: getTranslator().t('common.saveFailed') };
  services.connection.failWhen = (sql) => sql.startsWith('insert');
  pressButton('Save');
  await waitFor(() => expect(showToast).toHaveBeenCalledWith(expectedToast));
  expect(router.dismissTo).not.toHaveBeenCalled();

  services.connection.failWhen = () => false;
  pressButton('Save');

  expect(await waitForSavedRoutines()).toMatchObject([
    { name: 'Desk break', items: [{ exerciseId: 'shoulderRoll', seconds: 30, restSeconds: 5 }] },
  ]);
});

it('saves once for a double tap', async () => {
  pressButton('Save');
  pressButton('Save');

  expect(await waitForSavedRoutines()).toHaveLength(1);
});

it('applies the timing scale to the total, and not to the saved seconds', async () => {
  await act(() => updateSettings({ timingPercent: 150 }));
  expect(screen.getByTestId('editor-total')).toHaveTextContent('Total 0:45');

  pressButton('Save');

  expect(await waitForSavedRoutines()).toMatchObject([{ items: [{ seconds: 30 }] }]);
});
