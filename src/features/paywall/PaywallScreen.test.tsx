import { renderAsync, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { BillingError } from '@/services/billing';
import { purchasePlan } from '@/state/purchases';

import { PaywallScreen } from './PaywallScreen';
import { launchApp, relaunchApp } from '../../../test/appHarness';
import { createFakeBilling } from '../../../test/fakes/billing';

test('with no Billing, the unlocks are listed and nothing can be bought', async () => {
  await launchApp();
  await renderAsync(<PaywallScreen />);
  expect(screen.getByText('Build your own routines')).toBeVisible();
  expect(screen.getByText('Subscriptions are not available in this build.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
});

test('Subscribe is disabled while the prices load', async () => {
  const { billing } = await launchApp({ billing: createFakeBilling() });
  billing.getPlans.mockReturnValue(new Promise(() => {}));
  await renderAsync(<PaywallScreen />);
  expect(screen.getByLabelText('Loading')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('a store with no plans is shown as a load failure', async () => {
  const { billing } = await launchApp({ billing: createFakeBilling() });
  billing.getPlans.mockResolvedValue([]);
  await renderAsync(<PaywallScreen />);
  expect(await screen.findByText('Prices could not be loaded')).toBeVisible();
});

test('a subscriber offline for 8 days is asked to connect, not to buy', async () => {
  const services = await launchApp({ billing: createFakeBilling() });
  await purchasePlan('monthly');
  services.billing.restore.mockRejectedValue(new BillingError('offline'));
  await relaunchApp(services, 8 * millisecondsInDay);
  await renderAsync(<PaywallScreen />);
  expect(screen.getByRole('button', { name: 'Confirm subscription' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});
