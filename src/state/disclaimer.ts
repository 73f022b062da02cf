import { create } from 'zustand';

import { getServices } from '@/services';

const FLAG_KEY = 'disclaimerAcceptedAt';

export const useDisclaimerStore = create(() => ({ isAccepted: false }));

export async function loadDisclaimer(): Promise<void> {
  const acceptedAt = await getServices().flags.getItem(FLAG_KEY);
  useDisclaimerStore.setState({ isAccepted: acceptedAt !== null });
}

/** Ends onboarding: the navigator shows Today once this resolves. */
export async function acceptDisclaimer(): Promise<void> {
  const { flags, clock } = getServices();
  await flags.setItem(FLAG_KEY, new Date(clock.now()).toISOString());
  useDisclaimerStore.setState({ isAccepted: true });
}

/** Returns the app to onboarding. */
export async function resetDisclaimer(): Promise<void> {
  await getServices().flags.removeItem(FLAG_KEY);
  useDisclaimerStore.setState({ isAccepted: false });
}
