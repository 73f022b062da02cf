import { decideAccess, type AccessTarget } from '@/domain/access';
import { useProStatus } from '@/state/entitlement';
import { requestAccess } from '@/state/navigation';

const ROUTINE_TARGET: AccessTarget = { kind: 'routine' };

const LOCKS = {
  allowed: null,
  needsPro: { icon: 'lock', messageKey: 'builder.lockedBody', actionKey: 'programsTab.unlock' },
  needsConnection: {
    icon: 'wifi-off',
    messageKey: 'common.connectToVerify',
    actionKey: 'today.confirmSubscription',
  },
} as const;

/** How to explain that routines are locked, or null when they are not. */
export function useRoutineLock() {
  return LOCKS[decideAccess(ROUTINE_TARGET, useProStatus())];
}

/** Resolves false after opening the Paywall or asking the user to connect. */
export function requestRoutineAccess(): Promise<boolean> {
  return requestAccess(ROUTINE_TARGET);
}
