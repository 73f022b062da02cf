import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';

import { createReminderRecorder } from './reminderRecorder';

/** For the browser, where the dev panel takes the place of the system settings. */
export const reminderRecorder = createReminderRecorder(AsyncStorage, () => router.navigate('/dev'));
