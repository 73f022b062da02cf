import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import type { Device } from '@/services/device';

import { getFirstWeekday } from './firstWeekday';

export const device: Device = {
  getLocale: () => ({
    localeTags: getLocales().map((locale) => locale.languageTag),
    firstWeekday: getFirstWeekday(),
    uses24HourClock: getCalendars()[0].uses24hourClock,
  }),
  createUuid: randomUUID,
  // react-native-web always answers true.
  isScreenReaderEnabled: async () =>
    Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
  isInBackground: () => AppState.currentState === 'background',
  addForegroundListener(listener) {
    AppState.addEventListener('change', (status) => {
      if (status === 'active') listener();
    });
  },
};
