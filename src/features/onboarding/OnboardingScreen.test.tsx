import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { resetDisclaimer, useDisclaimerStore } from '@/state/disclaimer';
import { useSettings } from '@/state/settings';

import { OnboardingScreen } from './OnboardingScreen';
import { advanceTime, launchApp } from '../../../test/appHarness';
import { createFakeReminders } from '../../../test/fakes/reminders';

jest.mock('expo-router', () => ({ useFocusEffect: jest.fn() }));

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => advanceTime(0));
}

async function openReminderStep(reminders) {
  await launchApp({ reminders });
  await resetDisclaimer();
  await advanceTime(0);
  render(<OnboardingScreen />);
  await pressControl('checkbox', /I have read/);
  await pressControl('button', 'Continue');
  await pressControl('button', 'Continue');
}

test('the hardware back button steps back, and is left to the system on step 1', async () => {
  const handlers = new Set();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  await openReminderStep();
  for (const expectedTitle of ['Step 2 of 3', 'Step 1 of 3']) {
    await act(async () => expect([...handlers].map((handler) => handler())).toEqual([true]));
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  }
  expect(handlers.size).toBe(0);
  addListener.mockRestore();
  platform.restore();
});

test('refusing the permission does not block onboarding', async () => {
  const reminders = createFakeReminders('undetermined');
  reminders.promptAnswer = 'denied';
  await openReminderStep(reminders);
  await pressControl('button', 'Continue');
  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
  expect(useDisclaimerStore.getState().isAccepted).toBe(true);
});

test('with the reminder switched off, no permission is requested', async () => {
  const reminders = createFakeReminders('undetermined');
  await openReminderStep(reminders);
  await pressControl('switch', /Remind me/);
  await pressControl('button', 'Continue');
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('without a reminders service, the step says so and turns nothing on', async () => {
  await openReminderStep();
  expect(screen.getByText(/Reminders are not available/)).toBeOnTheScreen();
  await pressControl('button', 'Continue');
  expect(useSettings.getState().reminderOn).toBe(false);
});

test('a reminder with no weekday disables Continue', async () => {
  await openReminderStep(createFakeReminders('undetermined'));
  for (const weekday of screen.getAllByRole('checkbox')) fireEvent.press(weekday);
  await act(() => advanceTime(0));
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
