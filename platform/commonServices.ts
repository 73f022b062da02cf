import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

import { device } from './device';
import { files } from './files';
import { systemServices } from './systemServices';

/** The real services of every platform. No store is connected, so there is no `billing`. */
export const commonServices: Services = {
  device,
  files,
  flags: AsyncStorage,
  ...systemServices,
};
