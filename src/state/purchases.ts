import { getServices } from '@/services';
import { getBillingErrorCode, type Billing } from '@/services/billing';

import { requestSubscription } from './entitlement';
import { showToast } from './toast';

/** Never rejects: a missing store or a failed `action` shows its message and resolves false. */
async function runBillingAction(action: (billing: Billing) => Promise<boolean>): Promise<boolean> {
  const { billing } = getServices();
  if (!billing) {
    showToast('info', 'paywall.unavailable');
    return false;
  }
  try {
    return await action(billing);
  } catch (error) {
    const code = getBillingErrorCode(error);
    showToast(code === 'cancelled' ? 'info' : 'error', `paywall.errors.${code}`);
    return false;
  }
}

/** Resolves whether the purchase made the user Pro. */
export function purchasePlan(productId: string): Promise<boolean> {
  return runBillingAction(async (billing) => {
    const isPro = await requestSubscription(() => billing.purchase(productId));
    if (isPro) showToast('success', 'paywall.purchased');
    else showToast('error', 'paywall.errors.failed');
    return isPro;
  });
}

/** Resolves whether the store has an active subscription. */
export function restorePurchases(): Promise<boolean> {
  return runBillingAction(async (billing) => {
    const isPro = await requestSubscription(() => billing.restore());
    if (isPro) showToast('success', 'paywall.restored');
    else showToast('info', 'paywall.nothingToRestore');
    return isPro;
  });
}

/** Resolves whether the store's subscription management opened. */
export function manageSubscription(): Promise<boolean> {
  return runBillingAction(async (billing) => {
    await billing.manage();
    return true;
  });
}
