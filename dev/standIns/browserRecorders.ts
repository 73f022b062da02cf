import { Platform } from 'react-native';

import type { Services } from '@/services';

import { reminderRecorder } from './devReminders';
import { surfaceRecorder } from './devSurfaces';

/** A development build on a phone keeps the real reminders, widgets and lock screen. */
export const browserRecorders: Partial<Services> =
  Platform.OS === 'web'
    ? { reminders: reminderRecorder.reminders, ...surfaceRecorder.services }
    : {};
