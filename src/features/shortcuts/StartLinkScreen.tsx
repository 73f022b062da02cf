import { useFocusEffect } from 'expo-router';

import { goBack, openTodayWorkout } from '@/state/navigation';

/** Leaves first, so that going back from the Player or the Paywall does not start again. */
function handleStartLink(): void {
  goBack();
  openTodayWorkout();
}

export function StartLinkScreen() {
  useFocusEffect(handleStartLink);
  return null;
}
