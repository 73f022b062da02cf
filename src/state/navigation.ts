import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

import { getProgram } from '@/content/programs';
import type { AccessTarget } from '@/domain/access';

import { enrollInProgram } from './enrollments';
import { checkAccess } from './entitlement';
import { endResumableProgramDay } from './session/recovery';
import {
  resumeSession,
  startSession,
  startTodayWorkout,
  type SessionRequest,
  type StartResult,
} from './session/start';
import { showToast } from './toast';

/** Increases with each request to show the Player of the session that is already open. */
export const usePlayerRequestCount = create(() => 0);

const RESULT_HANDLERS: Readonly<Record<StartResult, () => void>> = {
  // PlayerOpener opens the Player whenever a session starts.
  started: () => undefined,
  alreadyRunning: () => usePlayerRequestCount.setState((count) => count + 1),
  // RootStack shows onboarding until the disclaimer is accepted.
  needsDisclaimer: () => undefined,
  needsProgram: goToPrograms,
  needsPro: () => router.navigate('/paywall'),
  needsConnection: () => showToast('info', 'common.connectToVerify'),
};

function showStartResult(start: Promise<StartResult>): void {
  start.then(
    (result) => RESULT_HANDLERS[result](),
    () => showToast('error', 'player.startFailed'),
  );
}

/** Starts a session and opens the Player, or shows why it cannot start. */
export function openSession(request: SessionRequest): void {
  showStartResult(startSession(request));
}

export function openTodayWorkout(): void {
  showStartResult(startTodayWorkout());
}

export function openResumableSession(): void {
  showStartResult(resumeSession());
}

/** Resolves false after opening the Paywall or asking the user to connect. */
export async function requestAccess(target: AccessTarget): Promise<boolean> {
  const access = await checkAccess(target);
  if (access !== 'allowed') RESULT_HANDLERS[access]();
  return access === 'allowed';
}

/** Makes a main program active from day 1 and shows Today. A locked one changes nothing. */
export async function activateProgram(programId: string): Promise<void> {
  if (!(await requestAccess({ kind: 'program', program: getProgram(programId), dayIndex: 1 })))
    return;
  await endResumableProgramDay();
  await enrollInProgram(programId);
  goToToday();
}

/** From an inner screen, `navigate` would push a second set of tabs. */
function goToPrograms(): void {
  if (router.canDismiss()) router.dismissTo('/programs');
  else router.navigate('/programs');
}

export function goToToday(): void {
  router.dismissTo('/');
}

/** Leaves the focused screen for Today as soon as `shouldLeave` is true. */
export function useLeaveForToday(shouldLeave: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (shouldLeave) goToToday();
    }, [shouldLeave]),
  );
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
