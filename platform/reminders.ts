import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { WEEKDAYS, type Weekday } from '@/domain/localDate';
import type { Reminders, ReminderText } from '@/services/reminders';

const CHANNEL_ID = 'reminders';
const IDENTIFIER_PREFIX = 'reminder-';

/** Scheduling under an existing identifier replaces that trigger. */
function getIdentifier(weekday: Weekday): string {
  return `${IDENTIFIER_PREFIX}${weekday}`;
}

async function upsertChannel({ channelName }: ReminderText): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** On Android the user can turn the channel off while the app's permission stays granted. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function createTrigger(time: string, weekday: Weekday): Notifications.WeeklyTriggerInput {
  return {
    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
    channelId: CHANNEL_ID,
    // expo-notifications numbers the weekdays 1–7 from Sunday.
    weekday: weekday + 1,
    hour: Number(time.slice(0, 2)),
    minute: Number(time.slice(3)),
  };
}

/** Phones only. No notification handler is set, so a reminder never interrupts the open app. */
export const reminders: Reminders = {
  async schedule(time, weekdays, text) {
    await upsertChannel(text);
    for (const weekday of WEEKDAYS) {
      const identifier = getIdentifier(weekday);
      if (weekdays.includes(weekday)) {
        await Notifications.scheduleNotificationAsync({
          identifier,
          content: { title: text.title, body: text.body, sound: true },
          trigger: createTrigger(time, weekday),
        });
      } else {
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    }
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const weekday of WEEKDAYS) {
      await Notifications.dismissNotificationAsync(getIdentifier(weekday));
    }
  },

  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return (await isChannelBlocked()) ? 'denied' : 'granted';
    // Android 13 reports the status `denied` before it has shown any prompt.
    return !granted && canAskAgain ? 'undetermined' : 'denied';
  },

  async requestPermission(text) {
    // Android 13 shows its prompt only when a channel exists.
    await upsertChannel(text);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  openSystemSettings: openSettings,

  addTapListener(listener) {
    const handleResponse = (response: Notifications.NotificationResponse | null) => {
      if (!response?.notification.request.identifier.startsWith(IDENTIFIER_PREFIX)) return;
      Notifications.clearLastNotificationResponse();
      listener();
    };
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
