import { createLockScreenSnapshot } from '@/domain/lockScreen';
import { getTranslator, subscribeToTranslator } from '@/i18n';
import type { LockScreen } from '@/services/lockScreen';

import { liveSessionStore } from './liveSession';
import { createLockScreenContent } from './lockScreenContent';
import { sendPlayerCommand } from '../session/store';

export function startLockScreenSync(lockScreen: LockScreen): void {
  let sentSnapshotJson: string | undefined;

  function sendContentIfChanged(): void {
    const { session } = liveSessionStore.getState();
    const snapshot = session && createLockScreenSnapshot(session.player);
    const snapshotJson = JSON.stringify(snapshot);
    if (snapshotJson === sentSnapshotJson) return;
    sentSnapshotJson = snapshotJson;
    if (!session || !snapshot) lockScreen.hideSession();
    else lockScreen.showSession(createLockScreenContent(session, snapshot, getTranslator()));
  }

  liveSessionStore.subscribe(sendContentIfChanged);
  subscribeToTranslator(() => {
    sentSnapshotJson = undefined;
    sendContentIfChanged();
  });
  lockScreen.addCommandListener((command) => {
    // iOS may have dropped the last update, so a command that changes nothing also gets a reply.
    sentSnapshotJson = undefined;
    sendPlayerCommand(command);
    sendContentIfChanged();
  });
  // With no session yet, this removes the activity of a process that was killed.
  sendContentIfChanged();
}
