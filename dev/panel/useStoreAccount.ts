import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useToday } from '@/state/time';

import { devBilling } from '../standIns/devBilling';
import type { StoreAccount } from '../standIns/localBilling';

/** Reloads when the date changes, because a purchase may have renewed or expired. */
export function useStoreAccount(): StoreAccount {
  const today = useToday();
  useEffect(() => {
    void devBilling.loadAccount();
  }, [today]);
  return useStore(devBilling.accountStore);
}
