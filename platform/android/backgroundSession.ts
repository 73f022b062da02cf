import { AppRegistry } from 'react-native';

import type { BackgroundSession } from '@/services/backgroundSession';

import { HandsFree, SESSION_TASK_NAME } from '../../modules/hands-free/androidModule';

/** Pending while a session is live. The headless task that keeps timers running awaits it. */
let sessionEnd: Promise<void> | undefined;
let resolveSessionEnd: (() => void) | undefined;

export function registerSessionTask(): void {
  AppRegistry.registerHeadlessTask(SESSION_TASK_NAME, () => async () => sessionEnd);
}

function startService(): void {
  sessionEnd ??= new Promise((resolve) => {
    resolveSessionEnd = resolve;
  });
  // Android refuses a start from the background, and the next resume tries again.
  HandsFree.startSessionService().catch(() => undefined);
}

function stopService(): void {
  resolveSessionEnd?.();
  sessionEnd = undefined;
  void HandsFree.stopSessionService();
}

/** The service stays up during a pause, because its notification holds the Resume button. */
export const serviceBackgroundSession: BackgroundSession = {
  applyState({ mode }) {
    if (mode === 'running') startService();
    else if (mode === 'off') stopService();
  },
};
