import type { Subscription } from '@/domain/entitlement';

export interface BillingPlan {
  readonly productId: string;
  readonly period: 'month' | 'year';
  /** Formatted by the store in the user's currency. */
  readonly price: string;
}

export type BillingErrorCode = 'cancelled' | 'failed' | 'offline';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`The billing request ended with code "${code}".`);
  }
}

export function getBillingErrorCode(error: unknown): BillingErrorCode {
  return error instanceof BillingError ? error.code : 'failed';
}

/** Every method must settle, and rejects with a BillingError. */
export interface Billing {
  getPlans(): Promise<readonly BillingPlan[]>;
  purchase(productId: string): Promise<Subscription>;
  /** Resolves null when the store identity has no subscription. Must show no prompt. */
  restore(): Promise<Subscription | null>;
  /** Opens the store's subscription management. */
  manage(): Promise<void>;
}
