import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand';

import type { Subscription } from '@/domain/entitlement';
import {
  BillingError,
  type Billing,
  type BillingErrorCode,
  type BillingPlan,
} from '@/services/billing';
import type { Clock } from '@/services/clock';
import type { Flags } from '@/services/flags';

export const MONTHLY_PRODUCT_ID = 'napewell.pro.monthly';

const STORAGE_KEY = 'dev.storeAccount';
const PURCHASE_DELAY_MS = 400;
const PERIOD_DAYS = { month: 30, year: 365 } as const;
const PLANS: readonly BillingPlan[] = [
  { productId: 'napewell.pro.yearly', period: 'year', price: '$29.99' },
  { productId: MONTHLY_PRODUCT_ID, period: 'month', price: '$4.99' },
];

export interface StoredPurchase extends Subscription {
  readonly periodMs: number;
  readonly willRenew: boolean;
}

export interface StoreAccount {
  /** `offline` rejects every request. `cancelled` and `failed` reject purchases only. */
  readonly outcome: 'success' | BillingErrorCode;
  readonly purchase: StoredPurchase | null;
}

interface LocalBillingOptions {
  readonly clock: Pick<Clock, 'now'>;
  readonly storage: Flags;
  readonly openManagement: () => void;
}

const EMPTY_ACCOUNT: StoreAccount = { outcome: 'success', purchase: null };

/** Applies the renewals that fell due up to `now`. Null once a cancelled purchase has expired. */
function renewPurchase(purchase: StoredPurchase | null, now: number): StoredPurchase | null {
  if (!purchase || purchase.expiresAt > now) return purchase;
  if (!purchase.willRenew) return null;
  const renewalCount = Math.floor((now - purchase.expiresAt) / purchase.periodMs) + 1;
  return { ...purchase, expiresAt: purchase.expiresAt + renewalCount * purchase.periodMs };
}

/** A store that charges nothing. Like a real one, it keeps its account outside the app's data. */
export class LocalBilling implements Billing {
  /** The account as last loaded, for the dev screens. */
  readonly accountStore = createStore<StoreAccount>(() => EMPTY_ACCOUNT);

  constructor(private readonly options: LocalBillingOptions) {}

  async getPlans(): Promise<readonly BillingPlan[]> {
    await this.fetchAccount();
    return PLANS;
  }

  async purchase(productId: string): Promise<Subscription> {
    await new Promise((resolve) => setTimeout(resolve, PURCHASE_DELAY_MS));
    const { outcome } = await this.fetchAccount();
    if (outcome !== 'success') throw new BillingError(outcome);
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    if (!plan) throw new BillingError('failed');
    const periodMs = PERIOD_DAYS[plan.period] * millisecondsInDay;
    const subscription = { productId, expiresAt: this.options.clock.now() + periodMs };
    await this.updateAccount({ purchase: { ...subscription, periodMs, willRenew: true } });
    return subscription;
  }

  async restore(): Promise<Subscription | null> {
    const { purchase } = await this.fetchAccount();
    return purchase && { productId: purchase.productId, expiresAt: purchase.expiresAt };
  }

  async manage(): Promise<void> {
    await this.fetchAccount();
    this.options.openManagement();
  }

  async setRenewal(willRenew: boolean): Promise<void> {
    const { purchase } = await this.loadAccount();
    await this.updateAccount({ purchase: purchase && { ...purchase, willRenew } });
  }

  async loadAccount(): Promise<StoreAccount> {
    const { clock, storage } = this.options;
    const json = await storage.getItem(STORAGE_KEY);
    const stored: StoreAccount = json === null ? EMPTY_ACCOUNT : JSON.parse(json);
    const account = { ...stored, purchase: renewPurchase(stored.purchase, clock.now()) };
    this.accountStore.setState(account);
    return account;
  }

  async updateAccount(changes: Partial<StoreAccount>): Promise<void> {
    const account = { ...(await this.loadAccount()), ...changes };
    await this.options.storage.setItem(STORAGE_KEY, JSON.stringify(account));
    this.accountStore.setState(account);
  }

  /** Loads the account over the simulated network. */
  private async fetchAccount(): Promise<StoreAccount> {
    const account = await this.loadAccount();
    if (account.outcome === 'offline') throw new BillingError('offline');
    return account;
  }
}
