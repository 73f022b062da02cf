import { create } from 'zustand';

import { decideAccess, type Access, type AccessTarget } from '@/domain/access';
import {
  createEntitlement,
  FREE_ENTITLEMENT,
  getProStatus,
  isVerificationDue,
  type Entitlement,
  type ProStatus,
  type Subscription,
} from '@/domain/entitlement';
import { getServices } from '@/services';
import { replaceEntitlement, selectEntitlement } from '@/storage/entitlement';

import { getDatabase } from './database';
import { refreshTime, useTimeStore } from './time';

export const useEntitlement = create<Entitlement>(() => FREE_ENTITLEMENT);

export async function loadEntitlement(): Promise<void> {
  useEntitlement.setState(await getDatabase().read(selectEntitlement), true);
}

/** Caches the store's answer. Null ends Pro. */
export async function saveSubscription(subscription: Subscription | null): Promise<void> {
  const entitlement = createEntitlement(subscription, getServices().clock.now());
  await getDatabase().write((db) => replaceEntitlement(db, entitlement));
  useEntitlement.setState(entitlement, true);
}

export async function verifyEntitlementIfDue(): Promise<void> {
  const { billing, clock } = getServices();
  if (!billing || !isVerificationDue(useEntitlement.getState(), clock.now())) return;
  try {
    await saveSubscription(await billing.restore());
  } catch {
    // The user did not ask for this check. The cache stays in force until it is too old to trust.
  }
}

/** Verifies a subscriber with the store before refusing, so that a renewal never locks them out. */
export async function checkAccess(target: AccessTarget): Promise<Access> {
  const decideFromCache = () =>
    decideAccess(target, getProStatus(useEntitlement.getState(), getServices().clock.now()));
  if (decideFromCache() === 'needsConnection') {
    await verifyEntitlementIfDue();
    refreshTime();
  }
  return decideFromCache();
}

export function useProStatus(): ProStatus {
  const entitlement = useEntitlement();
  return useTimeStore(({ now }) => getProStatus(entitlement, now.epochMs));
}
