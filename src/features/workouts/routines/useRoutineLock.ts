import { useRoutineAccess } from '@/state/routineAccess';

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
  return LOCKS[useRoutineAccess()];
}
