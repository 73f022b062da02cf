import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { toLocalDate } from '@/domain/localDate';
import { useTranslation } from '@/i18n';
import { getServices } from '@/services';
import { useEntitlement, useProStatus } from '@/state/entitlement';
import { goBack } from '@/state/navigation';
import { manageSubscription, restorePurchases } from '@/state/purchases';
import { getZonedTime } from '@/state/time';
import { useAsyncAction } from '@/state/useAsyncAction';

import { PaywallLayout } from './PaywallLayout';
import { SubscriptionOffer } from './SubscriptionOffer';

export function PaywallScreen() {
  const { billing } = getServices();
  const proStatus = useProStatus();
  const { expiresAt } = useEntitlement();
  if (proStatus === 'active' && expiresAt !== null) {
    return <ActiveSubscription expiresAt={expiresAt} />;
  }
  if (!billing) return <UnavailableSubscription />;
  if (proStatus === 'unverified') return <UnverifiedSubscription />;
  return <SubscriptionOffer billing={billing} />;
}

function ActiveSubscription({ expiresAt }: { expiresAt: number }) {
  const { t, format } = useTranslation();
  const management = useAsyncAction(manageSubscription);
  const date = format.date(toLocalDate(getZonedTime(expiresAt)), 'dayMonthYear');
  return (
    <PaywallLayout
      footer={
        <>
          <Button label={t('common.continue')} onPress={goBack} />
          <Button
            variant="secondary"
            label={t('paywall.manage')}
            loading={management.isPending}
            onPress={() => management.run()}
          />
        </>
      }
    >
      <Notice
        icon="verified"
        title={t('paywall.active')}
        message={t('paywall.paidUntil', { date })}
      />
    </PaywallLayout>
  );
}

/** A subscriber whose cache is stale is asked to connect, never to buy again. */
function UnverifiedSubscription() {
  const { t } = useTranslation();
  const restoration = useAsyncAction(restorePurchases);
  return (
    <PaywallLayout
      footer={
        <Button
          label={t('today.confirmSubscription')}
          loading={restoration.isPending}
          onPress={() => restoration.run()}
        />
      }
    >
      <Notice variant="warning" icon="wifi-off" message={t('common.connectToVerify')} />
    </PaywallLayout>
  );
}

function UnavailableSubscription() {
  const { t } = useTranslation();
  return (
    <PaywallLayout footer={<Button label={t('common.continue')} onPress={goBack} />}>
      <Notice message={t('paywall.unavailable')} />
    </PaywallLayout>
  );
}
