import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** Unlike `useKeepAwake`, this releases the lock only after it was granted; a browser may refuse. */
export function useKeepScreenOn(): void {
  useEffect(() => {
    const activation = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void activation.then((isActive) => (isActive ? deactivateKeepAwake() : undefined));
  }, []);
}
