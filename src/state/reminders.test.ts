import Toast from 'react-native-toast-message';

import { getTranslator, setInterfaceTranslator } from '@/i18n';
import { createTranslator } from '@/i18n/translator';

import { requestReminderPermission, startReminderSync, useReminderStore } from './reminders';
import { updateSettings } from './settings';
import { advanceTime, launchApp, relaunchApp } from '../../test/appHarness';
import { createFakeReminders } from '../../test/fakes/reminders';

const EXPECTED_TRIGGERS = [
  { weekday: 1, time: '09:00' },
  { weekday: 3, time: '09:00' },
];

let services;
let reminders;

async function launchWithPermission(permission) {
  reminders = createFakeReminders(permission);
  services = await launchApp({ reminders });
  await advanceTime(0);
}

async function saveSettings(changes = {}) {
  await updateSettings({
    reminderOn: true,
    reminderTime: '09:00',
    reminderDays: [1, 3],
    ...changes,
  });
  await advanceTime(0);
}

async function returnToForeground() {
  services.device.emitForeground();
  await advanceTime(0);
}

describe('with the permission granted', () => {
  beforeEach(() => launchWithPermission('granted'));

  test('Monday and Wednesday at 09:00 give exactly two triggers', async () => {
    await saveSettings();
    expect(reminders.triggers).toEqual(EXPECTED_TRIGGERS);
  });

  test('saving three times quickly leaves two triggers', async () => {
    await Promise.all([saveSettings(), saveSettings(), saveSettings()]);
    expect(reminders.triggers).toEqual(EXPECTED_TRIGGERS);
  });

  test.each([{ reminderOn: false }, { reminderDays: [] }])(
    '%j removes the triggers',
    async (changes) => {
      await saveSettings();
      await saveSettings(changes);
      expect(reminders.triggers).toEqual([]);
    },
  );

  test.each([
    ['a return to the foreground', returnToForeground],
    ['a relaunch', () => relaunchApp(services).then(() => advanceTime(0))],
  ])('%s schedules the triggers again', async (_, reopenApp) => {
    await saveSettings();
    reminders.triggers = [];
    await reopenApp();
    expect(reminders.triggers).toEqual(EXPECTED_TRIGGERS);
  });

  test('the text follows the interface language', async () => {
    const english = getTranslator();
    await saveSettings();
    setInterfaceTranslator(
      createTranslator('de', { reminder: { notificationTitle: 'Fünf Minuten' } }),
    );
    await advanceTime(0);
    const { title } = reminders.text;
    setInterfaceTranslator(english);
    expect(title).toBe('Fünf Minuten');
  });

  test('a setting that cannot be stored leaves the stored triggers', async () => {
    await saveSettings();
    services.connection.failWhen = (sql) => sql.startsWith('insert');
    await saveSettings({ reminderTime: '18:00' });
    expect(reminders.triggers).toEqual(EXPECTED_TRIGGERS);
  });

  test('a failure to schedule is reported', async () => {
    const showToast = jest.spyOn(Toast, 'show');
    jest.spyOn(reminders, 'schedule').mockRejectedValue(new Error('No alarm service'));
    await saveSettings();
    expect(showToast).toHaveBeenCalledWith({
      type: 'error',
      text1: getTranslator().t('reminder.failed'),
    });
  });

  test('revoking it in the system settings disables reminders on return', async () => {
    await saveSettings();
    reminders.currentPermission = 'denied';
    await returnToForeground();
    expect(useReminderStore.getState().availability).toBe('denied');
    expect(reminders.triggers).toEqual([]);
  });
});

test.each([
  ['granted', EXPECTED_TRIGGERS],
  ['denied', []],
])('the prompt answer %s decides the triggers', async (promptAnswer, expected) => {
  await launchWithPermission('undetermined');
  reminders.promptAnswer = promptAnswer;
  await saveSettings();
  await requestReminderPermission();
  expect(reminders.triggers).toEqual(expected);
});

test('granting a denied permission in the system settings starts reminders on return', async () => {
  await launchWithPermission('denied');
  await saveSettings();
  reminders.currentPermission = 'granted';
  await returnToForeground();
  expect(reminders.triggers).toEqual(EXPECTED_TRIGGERS);
});

test.each([
  ['foreground', 1],
  ['background', 0],
])('a launch in the %s schedules the triggers %i times', async (appState, expectedCount) => {
  await launchWithPermission('granted');
  await saveSettings();
  const schedule = jest.spyOn(reminders, 'schedule').mockClear();
  services.device.isInBackground = () => appState === 'background';
  startReminderSync();
  await advanceTime(0);
  expect(schedule).toHaveBeenCalledTimes(expectedCount);
});

test('launching does not show the prompt', async () => {
  await launchWithPermission('undetermined');
  expect(reminders.requestPermission).not.toHaveBeenCalled();
});

test('a platform without the service reports reminders as unsupported', async () => {
  await launchApp();
  await advanceTime(0);
  expect(useReminderStore.getState().availability).toBe('unsupported');
});
