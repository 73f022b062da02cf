import { Button } from '@/components/Button';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import { getServices } from '@/services';
import { syncReminders } from '@/state/reminders';

import { reminderRecorder } from '../standIns/devReminders';

const PERMISSION_OPTIONS = [
  { value: 'undetermined', label: 'Not asked' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
] as const;

const { reminders, useRecording, setPermission, simulateTap } = reminderRecorder;

export function RemindersSection() {
  const { format } = useTranslation();
  const { permission, triggers } = useRecording();
  // A development build on a phone schedules real notifications.
  if (getServices().reminders !== reminders) return null;
  return (
    <>
      <SectionTitle
        title="Reminders"
        trailing={<Text tone="quiet">Weekly triggers: {triggers.length}</Text>}
      />
      <SegmentedControl
        label="Notification permission"
        options={PERMISSION_OPTIONS}
        value={permission}
        // The sync stands for the return from the system settings.
        onChange={(value) => void setPermission(value).then(syncReminders)}
      />
      {triggers.map(({ weekday, time, title }) => (
        <Text key={weekday} variant="bodySmall" testID="reminder-trigger">
          {format.labels(format.weekday(weekday, 'weekdayLong'), time, title)}
        </Text>
      ))}
      <Button variant="secondary" label="Simulate a reminder tap" onPress={simulateTap} />
    </>
  );
}
