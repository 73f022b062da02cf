import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';

import { LocalBilling } from './localBilling';
import { offsetClock } from './offsetClock';

export const devBilling = new LocalBilling({
  clock: offsetClock,
  storage: AsyncStorage,
  openManagement: () => router.navigate('/dev-store'),
});
