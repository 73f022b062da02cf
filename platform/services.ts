import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

import { systemClock } from './clock';
import { cues } from './cues';
import { device } from './device';
import { speaker } from './speaker';
import { openSqlConnection } from './sqlConnection';

/** The real services of the current platform. No store is connected, so there is no `billing`. */
export const platformServices: Services = {
  clock: systemClock,
  device,
  flags: AsyncStorage,
  openSqlConnection,
  speaker,
  cues,
};
