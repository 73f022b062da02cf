import { decideAccess, type Access, type AccessTarget } from '@/domain/access';

import { useProStatus } from './entitlement';
import { requestAccess } from './navigation';

const ROUTINE_TARGET: AccessTarget = { kind: 'routine' };

export function useRoutineAccess(): Access {
  return decideAccess(ROUTINE_TARGET, useProStatus());
}

/** Resolves false after opening the Paywall or asking the user to connect. */
export function requestRoutineAccess(): Promise<boolean> {
  return requestAccess(ROUTINE_TARGET);
}
