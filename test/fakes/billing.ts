import { millisecondsInDay } from 'date-fns/constants';

/** A store that sells 30 days and never renews. Each method is a Jest mock. */
export function createFakeBilling() {
  let subscription = null;
  return {
    getPlans: jest.fn(async () => [{ productId: 'monthly', period: 'month', price: '$4.99' }]),
    purchase: jest.fn(async (productId) => {
      subscription = { productId, expiresAt: Date.now() + 30 * millisecondsInDay };
      return subscription;
    }),
    restore: jest.fn(async () => (subscription?.expiresAt > Date.now() ? subscription : null)),
    manage: jest.fn(async () => {}),
  };
}
