import { useState } from 'react';

import { Button } from '@/components/Button';
import { LoadingState } from '@/components/LoadingState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import type { Billing, BillingPlan } from '@/services/billing';
import { purchasePlan, restorePurchases } from '@/state/purchases';
import { useAsyncAction } from '@/state/useAsyncAction';
import { useIsShort } from '@/theme';

import { PaywallLayout } from './PaywallLayout';
import { PlanPicker } from './PlanPicker';
import { useBillingPlans } from './useBillingPlans';

export function SubscriptionOffer({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const isShort = useIsShort();
  const query = useBillingPlans(billing);
  const [chosenPlan, setChosenPlan] = useState<BillingPlan>();
  const purchase = useAsyncAction(purchasePlan);
  const restoration = useAsyncAction(restorePurchases);
  const selectedPlan = query.status === 'ready' ? (chosenPlan ?? query.plans[0]) : undefined;
  const isPending = purchase.isPending || restoration.isPending;

  // A short window has Restore in the top bar, which leaves room for both plans.
  const restoreButton = (
    <Button
      variant="secondary"
      compact={isShort}
      label={t('paywall.restore')}
      loading={restoration.isPending}
      disabled={isPending}
      onPress={() => restoration.run()}
    />
  );
  const footer = (
    <>
      {query.status === 'error' ? (
        <Button icon="refresh" label={t('common.retry')} onPress={query.retry} />
      ) : (
        <>
          <Text variant="caption" tone="quiet" align="center">
            {t('paywall.terms')}
          </Text>
          <Button
            label={t('paywall.subscribe')}
            loading={purchase.isPending}
            disabled={isPending || !selectedPlan}
            onPress={() => selectedPlan && purchase.run(selectedPlan.productId)}
          />
        </>
      )}
      {!isShort && restoreButton}
    </>
  );

  return (
    <PaywallLayout trailing={isShort && restoreButton} footer={footer}>
      {query.status === 'loading' && <LoadingState />}
      {query.status === 'error' && (
        <Notice
          variant="error"
          title={t('paywall.plansFailed')}
          message={t(`paywall.errors.${query.code}`)}
        />
      )}
      {query.status === 'ready' && (
        <PlanPicker
          plans={query.plans}
          selectedPlan={selectedPlan}
          disabled={isPending}
          onSelect={setChosenPlan}
        />
      )}
    </PaywallLayout>
  );
}
