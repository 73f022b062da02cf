import { millisecondsInDay } from 'date-fns/constants';

const CACHE_LIFETIME_MS = 7 * millisecondsInDay;

export interface Entitlement {
  readonly isPro: boolean;
  readonly productId: string | null;
  readonly expiresAt: number | null;
  readonly lastVerifiedAt: number;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: 0,
};

/** Absolute, so that setting the clock back does not keep the cache fresh. */
function getCacheAgeMs(entitlement: Entitlement, now: number): number {
  return Math.abs(now - entitlement.lastVerifiedAt);
}

/** `unverified` is a subscriber whose cache is stale, or has expired and may have been renewed. */
export type ProStatus = 'active' | 'unverified' | 'none';

export function getProStatus(entitlement: Entitlement, now: number): ProStatus {
  const { isPro, expiresAt } = entitlement;
  if (!isPro || expiresAt === null) return 'none';
  return expiresAt > now && getCacheAgeMs(entitlement, now) <= CACHE_LIFETIME_MS
    ? 'active'
    : 'unverified';
}

export function isVerificationDue(entitlement: Entitlement, now: number): boolean {
  const status = getProStatus(entitlement, now);
  const isOlderThanOneDay = getCacheAgeMs(entitlement, now) >= millisecondsInDay;
  return status === 'unverified' || (status === 'active' && isOlderThanOneDay);
}

export interface Subscription {
  readonly productId: string;
  readonly expiresAt: number;
}

/** `subscription` is the store's answer at `now`. */
export function createEntitlement(subscription: Subscription | null, now: number): Entitlement {
  return subscription
    ? { ...subscription, isPro: subscription.expiresAt > now, lastVerifiedAt: now }
    : { ...FREE_ENTITLEMENT, lastVerifiedAt: now };
}
