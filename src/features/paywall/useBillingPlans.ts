import { useEffect, useState } from 'react';

import {
  getBillingErrorCode,
  type Billing,
  type BillingErrorCode,
  type BillingPlan,
} from '@/services/billing';

type PlansResult =
  | { readonly status: 'loading' }
  | { readonly status: 'error'; readonly code: BillingErrorCode }
  | { readonly status: 'ready'; readonly plans: readonly BillingPlan[] };

async function fetchPlans(billing: Billing): Promise<PlansResult> {
  try {
    const plans = await billing.getPlans();
    return plans.length > 0 ? { status: 'ready', plans } : { status: 'error', code: 'failed' };
  } catch (error) {
    return { status: 'error', code: getBillingErrorCode(error) };
  }
}

export function useBillingPlans(billing: Billing): PlansResult & { readonly retry: () => void } {
  const [result, setResult] = useState<PlansResult>({ status: 'loading' });
  const isLoading = result.status === 'loading';

  useEffect(() => {
    if (isLoading) void fetchPlans(billing).then(setResult);
  }, [billing, isLoading]);

  return { ...result, retry: () => setResult({ status: 'loading' }) };
}
