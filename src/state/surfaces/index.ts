import { getServices } from '@/services';

import { startShortcutImport } from '../shortcuts';
import { startBackgroundSessionSync } from './backgroundSession';
import { startLiveSessionTracking } from './liveSession';
import { startLockScreenSync } from './lockScreen';
import { startWidgetSync } from './widgets';

/** Connects the stores to each system surface that the platform has. */
export function startSystemSurfaces(): void {
  const { lockScreen, backgroundSession, widgets, shortcutInbox } = getServices();
  startLiveSessionTracking();
  // The lock screen subscribes first, so its last update precedes the app's suspension.
  if (lockScreen) startLockScreenSync(lockScreen);
  if (backgroundSession) startBackgroundSessionSync(backgroundSession);
  if (widgets) startWidgetSync(widgets);
  if (shortcutInbox) startShortcutImport(shortcutInbox);
}
