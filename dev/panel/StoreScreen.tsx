import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { InnerScreen } from '@/components/InnerScreen';
import { Row } from '@/components/Row';
import { toLocalDate } from '@/domain/localDate';
import { goBack } from '@/state/navigation';
import { getZonedTime } from '@/state/time';

import { useStoreAccount } from './useStoreAccount';
import { devBilling } from '../standIns/devBilling';
import type { StoredPurchase } from '../standIns/localBilling';

/** Stands in for the store's subscription page, which `manage()` opens. */
export function StoreScreen() {
  const { purchase } = useStoreAccount();
  return (
    <InnerScreen title="Dev store" onBack={goBack}>
      {purchase ? (
        <PurchaseDetail purchase={purchase} />
      ) : (
        <EmptyState icon="storefront" title="No subscription" />
      )}
    </InnerScreen>
  );
}

function PurchaseDetail({ purchase }: { purchase: StoredPurchase }) {
  const { productId, expiresAt, willRenew } = purchase;
  const expiryDate = toLocalDate(getZonedTime(expiresAt));
  return (
    <>
      <Row
        variant="card"
        icon="storefront"
        title={productId}
        subtitle={`${willRenew ? 'Renews' : 'Ends'} on ${expiryDate}`}
      />
      <Button
        variant={willRenew ? 'danger' : 'primary'}
        label={willRenew ? 'Cancel subscription' : 'Resume subscription'}
        onPress={() => void devBilling.setRenewal(!willRenew)}
      />
    </>
  );
}
