import { useEffect } from 'react';

import { getServices } from '@/services';

import { openTodayWorkout } from './navigation';

/** Opens today's workout on a reminder tap. Call it inside the mounted navigator. */
export function useReminderTaps(): void {
  useEffect(() => getServices().reminders?.addTapListener(openTodayWorkout), []);
}
