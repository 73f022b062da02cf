import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay } from 'date-fns/constants';

import type { Clock } from '@/services/clock';
import { refreshTime } from '@/state/time';

import { platformServices } from '../../platform/services';

const STORAGE_KEY = 'dev.clockOffsetDays';

let offsetDays = 0;

/** The system clock, moved ahead by a stored number of days. */
export const offsetClock: Clock = {
  ...platformServices.clock,
  now: () => platformServices.clock.now() + offsetDays * millisecondsInDay,
};

export async function loadClockOffset(): Promise<void> {
  offsetDays = Number(await AsyncStorage.getItem(STORAGE_KEY));
  refreshTime();
}

export async function moveToNextDay(): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, String(offsetDays + 1));
  await loadClockOffset();
}

export async function resetClockOffset(): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_KEY);
  await loadClockOffset();
}
