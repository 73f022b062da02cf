import type { Interruptions } from '@/services/interruptions';

import { platformServices } from '../../platform/services';

const listeners = new Set<() => void>();

/** The platform's interruptions, plus the calls that the dev panel simulates. */
export const simulatedInterruptions: Interruptions = {
  addListener(listener) {
    listeners.add(listener);
    platformServices.interruptions?.addListener(listener);
  },
};

export function simulateCall(): void {
  for (const listener of listeners) listener();
}
