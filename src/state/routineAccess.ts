import type { Access, AccessTarget } from '@/domain/access';

import { useAccess } from './entitlement';
import { requestAccess } from './navigation';

const ROUTINE_TARGET: AccessTarget = { kind: 'routine' };

export function useRoutineAccess(): Access {
  return useAccess(ROUTINE_TARGET);
}

/** Resolves false after opening the Paywall or asking the user to connect. */
export function requestRoutineAccess(): Promise<boolean> {
  return requestAccess(ROUTINE_TARGET);
}
