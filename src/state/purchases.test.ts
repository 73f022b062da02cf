import { millisecondsInDay } from 'date-fns/constants';
import Toast from 'react-native-toast-message';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { BillingError } from '@/services/billing';

import { useEntitlement } from './entitlement';
import { manageSubscription, purchasePlan, restorePurchases } from './purchases';
import {
  advanceTime,
  LAUNCH_TIME,
  launchApp,
  readStartupData,
  relaunchApp,
} from '../../test/appHarness';
import { createFakeBilling } from '../../test/fakes/billing';

const OFFLINE_MESSAGE = 'You are offline. Connect to the internet and try again.';

const toastSpy = jest.spyOn(Toast, 'show');
let services;

function getToastMessages() {
  return toastSpy.mock.calls.map(([{ text1 }]) => text1);
}

async function expectEntitlement(expected) {
  expect(useEntitlement.getState()).toEqual(expected);
  expect((await readStartupData()).entitlement).toEqual(expected);
}

beforeEach(async () => {
  services = await launchApp({ billing: createFakeBilling() });
  toastSpy.mockClear();
});

test('a purchase is written to the entitlement cache', async () => {
  await purchasePlan('monthly');
  await expectEntitlement({
    isPro: true,
    productId: 'monthly',
    expiresAt: LAUNCH_TIME + 30 * millisecondsInDay,
    lastVerifiedAt: LAUNCH_TIME,
  });
});

test.each([
  ['cancelled', 'Cancelled. You have not been charged.'],
  ['failed', 'The store could not complete your request. Please try again.'],
  ['offline', OFFLINE_MESSAGE],
])('a purchase that ends as %s shows its message and changes nothing', async (code, message) => {
  services.billing.purchase.mockRejectedValue(new BillingError(code));
  await purchasePlan('monthly');
  expect(getToastMessages()).toEqual([message]);
  await expectEntitlement(FREE_ENTITLEMENT);
});

test('a restore that finds nothing says so and grants nothing', async () => {
  expect(await restorePurchases()).toBe(false);
  expect(getToastMessages()).toEqual(['No active subscription was found for your store account.']);
});

test('an offline restore shows its message and keeps the subscription', async () => {
  await purchasePlan('monthly');
  const expected = useEntitlement.getState();
  services.billing.restore.mockRejectedValue(new BillingError('offline'));
  await restorePurchases();
  expect(getToastMessages().at(-1)).toBe(OFFLINE_MESSAGE);
  await expectEntitlement(expected);
});

test('manageSubscription calls manage()', async () => {
  await manageSubscription();
  expect(services.billing.manage).toHaveBeenCalledTimes(1);
});

test.each([restorePurchases, manageSubscription])(
  '%p says that subscriptions are unavailable with no Billing',
  async (action) => {
    await launchApp();
    await action();
    expect(getToastMessages()).toEqual(['Subscriptions are not available in this build.']);
  },
);

describe('a purchase whose cache write fails', () => {
  beforeEach(async () => {
    services.connection.failWhen = (sql) => sql.startsWith('insert into "entitlements"');
    await purchasePlan('monthly');
    services.connection.failWhen = () => false;
  });

  test('unlocks Pro at once', async () => {
    expect((await readStartupData()).entitlement.isPro).toBe(false);
    expect(useEntitlement.getState().isPro).toBe(true);
  });

  test('is recovered from the store at the next launch', async () => {
    const expected = useEntitlement.getState();
    await relaunchApp(services);
    await advanceTime(0);
    await expectEntitlement(expected);
  });
});

test('a slow verification that began before a purchase does not undo it', async () => {
  services.billing.purchase.mockRejectedValueOnce(new BillingError('failed'));
  await purchasePlan('monthly');
  services.billing.restore.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 5000, null)),
  );
  services.device.emitForeground();
  void purchasePlan('monthly');
  await advanceTime(5000);
  expect(services.billing.restore).toHaveBeenCalledTimes(1);
  expect(useEntitlement.getState().isPro).toBe(true);
});
