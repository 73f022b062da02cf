import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

let lockCount = 0;

/** Unlike `useKeepAwake`, this releases the lock only after it was granted; a browser may refuse. */
export function useKeepScreenOn(isEnabled: boolean): void {
  useEffect(() => {
    if (!isEnabled) return undefined;
    // A unique tag, so that a late release cannot end the lock of a later resume.
    lockCount += 1;
    const tag = `player-${lockCount}`;
    const activation = activateKeepAwakeAsync(tag).then(
      () => true,
      () => false,
    );
    return () =>
      void activation.then((isActive) => (isActive ? deactivateKeepAwake(tag) : undefined));
  }, [isEnabled]);
}
