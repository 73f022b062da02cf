import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { getButton, openApp, playToEnd, runDevAction } from './app';
import { expireSubscription, setStoreOutcome, subscribeToPro } from './billing';
import { crashTodayScreen, failDatabaseQueries } from './failures';
import { expireToast, openPath, waitForScreen } from './navigation';
import { waitForPendingWrites } from './pendingWrites';
import { acknowledgeDisclaimer, chooseBackup, restoreBackup } from './settings';
import { getSecondsInput, selectExercises } from './workouts';

const BACKUP = JSON.parse(readFileSync('test/fixtures/backup-v1.json', 'utf8'));

/** Checks the screen or sheet that shows `text`, after opening `path` if one is given. */
type VisitScreen = (text: string, path?: string) => Promise<void>;

async function restoreSampleData(page: Page, changes = {}) {
  await openApp(page, '/settings');
  await restoreBackup(page, JSON.stringify({ ...BACKUP, ...changes }));
  await expireToast(page);
}

function closeSheet(page: Page) {
  return page.getByRole('dialog').last().getByRole('button', { name: 'Close' }).click();
}

/** Together, these flows open every route and sheet of the app. */
const FLOWS: Record<string, (page: Page, visitScreen: VisitScreen) => Promise<void>> = {
  async 'onboarding and empty screens'(page, visitScreen) {
    await page.goto('/');
    await visitScreen('Before you start');
    await acknowledgeDisclaimer(page);
    await visitScreen('Choose your voice language');
    await getButton(page, 'Continue').click();
    await visitScreen('Make it a habit');
    await getButton(page, 'Continue').click();
    await visitScreen('Choose a program');
    await visitScreen('No entries yet', '/diary');
    await visitScreen('No exercises yet', '/quick');
    await visitScreen('Stop and see a doctor', '/log-pain?pain=8');
    await visitScreen('Complete a session to see progress', '/progress');
    await visitScreen('Nothing here', '/unknown');
  },

  async 'Today, the Player and Feedback'(page, visitScreen) {
    await openApp(page);
    await runDevAction(page, 'Jump to the last free day');
    await visitScreen('Day 10 of 14');
    await page.getByTestId('today-start').click();
    await visitScreen('Skip');
    await getButton(page, 'Stop').click();
    await visitScreen('End this session?');
    await closeSheet(page);
    await visitScreen('This hurts');
    await getButton(page, 'This hurts').click();
    await visitScreen('Do not push through pain');
    await waitForPendingWrites(page);
    await page.goto('/');
    await visitScreen('Session paused');
    await getButton(page, 'Resume').click();
    await playToEnd(page);
    await page.getByRole('radio', { name: 'Easy' }).click();
    await visitScreen('How did that feel?');
    await getButton(page, 'Done').click();
    await visitScreen('Done for today');
    await page.clock.fastForward(millisecondsInDay);
    await visitScreen('Unlock day 11');
  },

  async 'Progress and the end of a program'(page, visitScreen) {
    await restoreSampleData(page, {
      enrollments: BACKUP.enrollments.map((enrollment) =>
        enrollment.programId === 'gentleStart'
          ? { ...enrollment, currentDay: 14, status: 'completed' }
          : enrollment,
      ),
      sessionLogs: BACKUP.sessionLogs.map((log) => ({
        ...log,
        feedback: log.completed ? 'hard' : null,
      })),
    });
    const partialLog = BACKUP.sessionLogs.find(({ completed }) => !completed);
    await visitScreen('Go gently', '/');
    await visitScreen('Well done', '/program-complete');
    await visitScreen('Every minute helps', `/feedback/${partialLog.id}`);
    await visitScreen('Planned', `/history/${partialLog.id}`);
    await visitScreen('Best streak', '/progress');
  },

  async 'programs and the Paywall'(page, visitScreen) {
    await restoreSampleData(page);
    await visitScreen('Yearly', '/paywall');
    await visitScreen('Start over', '/programs/gentleStart');
    await getButton(page, 'Start over').click();
    await visitScreen('Reset your progress?');
    await closeSheet(page);
    await visitScreen('Preview only', '/programs/gentleStart/5');
    await visitScreen('Unlock with Pro', '/programs/shoulderBladeStrength');
    await setStoreOutcome(page, 'Offline');
    await visitScreen('Prices could not be loaded', '/paywall');
    await visitScreen('My routines', '/programs');
  },

  async 'the catalog and the editor'(page, visitScreen) {
    await openApp(page, '/exercises/sideNeckStretch');
    await visitScreen('Try it now');
    await visitScreen('Select exercises', '/exercises');
    await selectExercises(page, ['Shoulder roll', 'Side neck stretch']);
    await page.getByRole('searchbox').fill('qqqqq');
    await visitScreen('No exercises found');
    await getButton(page, /^Quick workout ·/).click();
    await getSecondsInput(page, 'Shoulder roll').fill('999');
    await page.keyboard.press('Tab');
    await visitScreen('Enter a whole number');
    await getButton(page, 'Options: Shoulder roll').click();
    await visitScreen('Move down');
    await getButton(page, 'Remove').click();
    await visitScreen('Removed:');
    await getButton(page, 'Add exercises').click();
    await visitScreen('tap a picture for details');
    await getButton(page, /^Details:/)
      .first()
      .click();
    await visitScreen('How to do it');
    await closeSheet(page);
    await selectExercises(page, ['Shoulder roll']);
    await closeSheet(page);
    await visitScreen('Discard your selection?');
  },

  async routines(page, visitScreen) {
    await restoreSampleData(page);
    await subscribeToPro(page);
    await visitScreen('Your subscription is paid', '/paywall');
    await visitScreen('New routine', '/routines/new');
    await visitScreen('Edit routine', `/routines/${BACKUP.routines[0].id}/edit`);
    await visitScreen('Café break', `/routines/${BACKUP.routines[0].id}`);
    await expireSubscription(page);
    await visitScreen('Routines are part of Pro');
    await getButton(page, 'Delete routine').click();
    await visitScreen('Delete this routine?');
  },

  async 'the diary'(page, visitScreen) {
    await restoreSampleData(page);
    await visitScreen('Edit entry', `/diary/${BACKUP.diaryEntries[1].id}`);
    await visitScreen('From a shortcut', '/diary');
    await getButton(page, /^Delete ·/)
      .first()
      .click();
    await visitScreen('Delete this entry?');
    await closeSheet(page);
    await getButton(page, 'New entry').click();
    await page.getByRole('textbox', { name: 'Systolic' }).fill('190');
    await getButton(page, 'Save').click();
    await visitScreen('Enter both pressure numbers');
    await getButton(page, 'Close').click();
    await visitScreen('Discard your changes?');
    await closeSheet(page);
    await page.getByRole('textbox', { name: 'Diastolic' }).fill('100');
    await getButton(page, 'Save').click();
    await visitScreen('This reading is very high');
  },

  async Settings(page, visitScreen) {
    await openApp(page, '/settings/about');
    await visitScreen('Credits');
    await visitScreen('Ask a doctor first', '/settings/disclaimer');
    await visitScreen('Your data stays with you', '/settings/privacy');
    await visitScreen('App language', '/settings/language');
    await visitScreen('Voice language', '/settings/voice-language');
    await openPath(page, '/settings');
    await page.getByRole('switch', { name: 'Remind me' }).click();
    await visitScreen('Time');
    await chooseBackup(page, JSON.stringify(BACKUP));
    await visitScreen('Restore this backup?');
    await closeSheet(page);
    await chooseBackup(page, '{}');
    await visitScreen('This file cannot be restored');
    await closeSheet(page);
    await getButton(page, 'Delete all data').click();
    await visitScreen('Type DELETE to confirm');
  },

  async 'locked and error screens'(page, visitScreen) {
    await openApp(page, '/routines/new');
    await getButton(page, 'Close').click();
    await visitScreen('Subscribe to build');
    await subscribeToPro(page);
    await setStoreOutcome(page, 'Offline');
    await page.clock.fastForward(8 * millisecondsInDay);
    await visitScreen('Connect to the internet', '/paywall');
    await openApp(page, process.env.RELEASE_URL);
    await crashTodayScreen(page);
    await visitScreen('Something went wrong');
    await getButton(page, 'Retry').click();
    await waitForScreen(page, 'Day 1 of 14');
    await visitScreen('not available in this build', '/paywall');
    await failDatabaseQueries(page);
    await visitScreen('This could not be loaded', '/diary');
  },
};

export const FLOW_NAMES = Object.keys(FLOWS);

/** Runs `findFaults` on each screen of a flow, and returns its results with their screen's text. */
export async function collectFaults(
  page: Page,
  flowName: string,
  findFaults: (page: Page, screenText: string) => Promise<string[]>,
) {
  const faults = [];
  await FLOWS[flowName](page, async (text, path) => {
    if (path) await openPath(page, path);
    await waitForScreen(page, text);
    faults.push(...(await findFaults(page, text)).map((fault) => `[${text}] ${fault}`));
  });
  return faults;
}
