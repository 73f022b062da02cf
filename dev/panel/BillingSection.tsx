import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { getProgram, RECOMMENDED_PROGRAM_ID } from '@/content/programs';
import { deleteAllData } from '@/state/deleteAllData';
import { enrollInProgram } from '@/state/enrollments';
import { requestSubscription, saveSubscription, useProStatus } from '@/state/entitlement';
import { goBack } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';
import { writeUserData } from '@/state/userData';

import { useStoreAccount } from './useStoreAccount';
import { devBilling } from '../standIns/devBilling';
import { MONTHLY_PRODUCT_ID } from '../standIns/localBilling';

const OUTCOME_OPTIONS = [
  { value: 'success', label: 'Succeed' },
  { value: 'cancelled', label: 'Cancel' },
  { value: 'failed', label: 'Fail' },
  { value: 'offline', label: 'Offline' },
] as const;

async function buyMonthlyPlan(): Promise<void> {
  await devBilling.updateAccount({ outcome: 'success' });
  await requestSubscription(() => devBilling.purchase(MONTHLY_PRODUCT_ID));
}

/** Also updates the app's cache, which would otherwise hold until its daily verification. */
async function expireSubscription(): Promise<void> {
  await devBilling.updateAccount({ purchase: null });
  await saveSubscription(null);
}

/** Deleting all data keeps the entitlement cache, which a reinstall loses too. */
async function simulateReinstall(): Promise<void> {
  await saveSubscription(null);
  // Onboarding replaces only the app's own screens, so the panel must close first.
  goBack();
  await deleteAllData();
}

async function jumpToLastFreeDay(): Promise<void> {
  const { id, freeDays } = getProgram(RECOMMENDED_PROGRAM_ID);
  const enrollment = await enrollInProgram(id);
  await writeUserData((db) => db.enrollments.upsert({ ...enrollment, currentDay: freeDays }));
}

export function BillingSection() {
  const { outcome } = useStoreAccount();
  const proStatus = useProStatus();
  return (
    <>
      <SectionTitle
        title="Store"
        trailing={
          <Text tone="quiet" testID="dev-pro-status">
            Pro: {proStatus}
          </Text>
        }
      />
      <SegmentedControl
        label="Purchase outcome"
        options={OUTCOME_OPTIONS}
        value={outcome}
        onChange={(value) => void devBilling.updateAccount({ outcome: value })}
      />
      <ActionButton label="Buy the monthly plan" action={buyMonthlyPlan} />
      <ActionButton label="Expire the subscription" action={expireSubscription} />
      <ActionButton label="Simulate a reinstall" action={simulateReinstall} />
      <ActionButton label="Jump to the last free day" action={jumpToLastFreeDay} />
    </>
  );
}

function ActionButton({ label, action }: { label: string; action: () => Promise<void> }) {
  const { run, isPending } = useAsyncAction(action);
  return <Button variant="secondary" label={label} loading={isPending} onPress={() => run()} />;
}
