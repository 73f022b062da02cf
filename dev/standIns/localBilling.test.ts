import { millisecondsInDay } from 'date-fns/constants';

import { LocalBilling, MONTHLY_PRODUCT_ID } from './localBilling';
import { createFakeServices } from '../../test/fakes/services';

let options;
let billing;

function setDay(dayCount) {
  jest.setSystemTime(dayCount * millisecondsInDay);
}

beforeEach(async () => {
  jest.useRealTimers();
  const { clock, flags } = await createFakeServices();
  jest.useFakeTimers({ now: 0, doNotFake: ['setTimeout'] });
  options = { clock, storage: flags, openManagement: jest.fn() };
  billing = new LocalBilling(options);
});

test('restore finds nothing before a purchase', async () => {
  expect(await billing.restore()).toBeNull();
});

test('a purchase is restored by another instance on the same storage', async () => {
  const subscription = await billing.purchase(MONTHLY_PRODUCT_ID);
  expect(await new LocalBilling(options).restore()).toEqual(subscription);
});

test.each([
  [29, 30],
  [30, 60],
  [95, 120],
])('on day %i a renewing monthly plan is paid until day %i', async (day, expiryDay) => {
  await billing.purchase(MONTHLY_PRODUCT_ID);
  setDay(day);
  expect((await billing.restore()).expiresAt).toBe(expiryDay * millisecondsInDay);
});

test.each([
  [59, { productId: MONTHLY_PRODUCT_ID, expiresAt: 60 * millisecondsInDay }],
  [60, null],
])('a plan cancelled in its second month restores on day %i as %j', async (day, expected) => {
  await billing.purchase(MONTHLY_PRODUCT_ID);
  setDay(40);
  await billing.setRenewal(false);
  setDay(day);
  expect(await billing.restore()).toEqual(expected);
});

test.each(['cancelled', 'failed', 'offline'])(
  'the outcome %s rejects a purchase and stores none',
  async (code) => {
    await billing.updateAccount({ outcome: code });
    await expect(billing.purchase(MONTHLY_PRODUCT_ID)).rejects.toMatchObject({ code });
    expect((await billing.loadAccount()).purchase).toBeNull();
  },
);

test.each(['getPlans', 'restore', 'manage'])('%s rejects while offline', async (methodName) => {
  await billing.updateAccount({ outcome: 'offline' });
  await expect(billing[methodName]()).rejects.toMatchObject({ code: 'offline' });
});
