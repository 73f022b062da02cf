import { create } from 'zustand';

import type { Weekday } from '@/domain/localDate';
import type { ReminderPermission } from '@/domain/reminders';
import type { Flags } from '@/services/flags';
import type { Reminders } from '@/services/reminders';

const STORAGE_KEY = 'dev.reminders';

interface RecordedTrigger {
  readonly weekday: Weekday;
  readonly time: string;
  readonly title: string;
  readonly body: string;
}

interface Recording {
  readonly permission: ReminderPermission;
  readonly triggers: readonly RecordedTrigger[];
}

/** Records triggers in `storage` instead of scheduling them. Its prompt always grants. */
export function createReminderRecorder(storage: Flags, openSystemSettings: () => void) {
  const useRecording = create<Recording>(() => ({ permission: 'undetermined', triggers: [] }));
  const tapListeners = new Set<() => void>();
  const loading = storage.getItem(STORAGE_KEY).then((json) => {
    if (json !== null) useRecording.setState(JSON.parse(json) as Recording);
  });

  async function updateRecording(changes: Partial<Recording>): Promise<void> {
    await loading;
    useRecording.setState(changes);
    await storage.setItem(STORAGE_KEY, JSON.stringify(useRecording.getState()));
  }

  const reminders: Reminders = {
    schedule: (time, weekdays, { title, body }) =>
      updateRecording({ triggers: weekdays.map((weekday) => ({ weekday, time, title, body })) }),
    cancelAll: () => updateRecording({ triggers: [] }),
    permission: () => loading.then(() => useRecording.getState().permission),
    requestPermission: () => updateRecording({ permission: 'granted' }),
    openSystemSettings: async () => openSystemSettings(),
    addTapListener(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };

  return {
    reminders,
    useRecording,
    setPermission: (permission: ReminderPermission) => updateRecording({ permission }),
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
}
