import { useRef, useState } from 'react';

import { showSaveError } from './toast';

/** Ignores calls while `action` is running, so a double tap acts once, and reports its rejection. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void = showSaveError,
) {
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  const run = (...parameters: Arguments): void => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    action(...parameters)
      .catch(onError)
      .finally(() => {
        isRunningRef.current = false;
        setIsPending(false);
      });
  };

  return { run, isPending };
}
