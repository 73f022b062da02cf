import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { createTaskQueue } from '@/domain/taskQueue';

const LOCK_TAG = 'player';

// Serialised, so that a late release cannot end the lock of a later resume.
const enqueueTask = createTaskQueue();

/** A browser may refuse the lock, and refuses to release one that it has not granted. */
function enqueueLockChange(changeLock: (tag: string) => Promise<void>): void {
  enqueueTask(() => changeLock(LOCK_TAG)).catch(() => undefined);
}

export function useKeepScreenOn(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    // Android cannot release the lock of a destroyed activity, and takes no new one while it is held.
    enqueueLockChange(deactivateKeepAwake);
    enqueueLockChange(activateKeepAwakeAsync);
    return () => enqueueLockChange(deactivateKeepAwake);
  }, [isEnabled]);
}
