import { ReminderFields } from '@/components/ReminderFields';
import type { ReminderSettings } from '@/domain/reminders';
import { useTranslation } from '@/i18n';
import {
  openReminderSystemSettings,
  requestReminderPermission,
  useReminderStore,
} from '@/state/reminders';
import { updateSettings, useSettings } from '@/state/settings';
import { useTimeStore } from '@/state/time';

import { SettingsSection } from './SettingsSection';

function handleChange(changes: Partial<ReminderSettings>): void {
  void updateSettings(changes);
  if (changes.reminderOn) void requestReminderPermission();
}

export function ReminderSection() {
  const { t } = useTranslation();
  const { reminderOn, reminderTime, reminderDays } = useSettings();
  const { availability } = useReminderStore();
  const firstWeekday = useTimeStore((time) => time.firstWeekday);
  return (
    <SettingsSection title={t('reminder.title')}>
      <ReminderFields
        // Without the permission nothing is scheduled, so the switch must not show as on.
        value={{ reminderOn: reminderOn && availability === 'granted', reminderTime, reminderDays }}
        availability={availability}
        firstWeekday={firstWeekday}
        onChange={handleChange}
        onOpenSystemSettings={openReminderSystemSettings}
      />
    </SettingsSection>
  );
}
