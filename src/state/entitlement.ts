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
import { createTaskQueue } from '@/domain/taskQueue';
import { getServices } from '@/services';

import { getDatabase } from './database';
import { refreshTime, useTimeStore } from './time';

const PENDING_REQUEST_FLAG = 'storeRequestPending';

/** Requests are serialised, so a slow verification cannot overwrite a later purchase. */
const enqueueStoreRequest = createTaskQueue();

export const useEntitlement = create<Entitlement>(() => FREE_ENTITLEMENT);

/** Applies and caches the store's answer. Null ends Pro. */
export async function saveSubscription(subscription: Subscription | null): Promise<void> {
  const { clock, flags } = getServices();
  const entitlement = createEntitlement(subscription, clock.now());
  useEntitlement.setState(entitlement, true);
  try {
    await getDatabase().write((db) => db.entitlement.replace(entitlement));
    await flags.removeItem(PENDING_REQUEST_FLAG);
  } catch {
    // The answer holds in memory. The flag or the cache's age makes the next launch ask again.
  }
}

/**
 * Runs a purchase or a restore, and resolves whether the user is Pro. The flag outlives a crash
 * or a failed cache write, so a subscription that the store granted is verified again later.
 */
export function requestSubscription(request: () => Promise<Subscription | null>): Promise<boolean> {
  return enqueueStoreRequest(async () => {
    await getServices().flags.setItem(PENDING_REQUEST_FLAG, 'true');
    await saveSubscription(await request());
    return useEntitlement.getState().isPro;
  });
}

export async function verifyEntitlementIfDue(): Promise<void> {
  const { billing, clock, flags } = getServices();
  if (!billing) return;
  try {
    await enqueueStoreRequest(async () => {
      const isDue =
        isVerificationDue(useEntitlement.getState(), clock.now()) ||
        (await flags.getItem(PENDING_REQUEST_FLAG)) !== null;
      if (isDue) await saveSubscription(await billing.restore());
    });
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

/** For lock badges. Starting anything goes through `checkAccess`. */
export function useAccess(target: AccessTarget): Access {
  return decideAccess(target, useProStatus());
}
