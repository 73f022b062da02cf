import { createEntitlement, getProStatus } from './entitlement';

test('setting the clock back does not keep the cache fresh', () => {
  const subscription = { productId: 'monthly', expiresAt: Date.parse('2027-02-07') };
  const entitlement = createEntitlement(subscription, Date.parse('2027-01-07'));
  expect(getProStatus(entitlement, Date.parse('2026-01-07'))).toBe('unverified');
});
