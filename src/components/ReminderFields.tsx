import { View } from 'react-native';

import type { Weekday } from '@/domain/localDate';
import type { ReminderAvailability, ReminderSettings } from '@/domain/reminders';
import { useTranslation } from '@/i18n';

import { FieldError } from './FieldError';
import { Notice } from './Notice';
import { SwitchRow } from './SwitchRow';
import { TimeField } from './TimeField';
import { WeekdayPicker } from './WeekdayPicker';

export interface ReminderFieldsProps {
  value: ReminderSettings;
  availability: ReminderAvailability;
  firstWeekday: Weekday;
  onChange: (changes: Partial<ReminderSettings>) => void;
  onOpenSystemSettings: () => void;
}

export function ReminderFields({
  value,
  availability,
  firstWeekday,
  onChange,
  onOpenSystemSettings,
}: ReminderFieldsProps) {
  const { t } = useTranslation();
  if (availability === 'unsupported') {
    return <Notice icon="notifications-off" message={t('reminder.unsupported')} />;
  }

  const isDenied = availability === 'denied';
  const isOn = value.reminderOn && !isDenied;
  return (
    <>
      <View>
        <SwitchRow
          icon="notifications"
          title={t('reminder.switch')}
          value={isOn}
          disabled={isDenied}
          onChange={(reminderOn) => onChange({ reminderOn })}
        />
        {isOn && (
          <TimeField
            icon="schedule"
            label={t('reminder.time')}
            value={value.reminderTime}
            onChange={(reminderTime) => onChange({ reminderTime })}
          />
        )}
      </View>
      {isOn && (
        <WeekdayPicker
          label={t('reminder.days')}
          value={value.reminderDays}
          firstWeekday={firstWeekday}
          onChange={(reminderDays) => onChange({ reminderDays })}
        />
      )}
      {isOn && value.reminderDays.length === 0 && <FieldError message={t('reminder.noDays')} />}
      {isDenied && (
        <Notice
          variant="warning"
          icon="notifications-off"
          title={t('reminder.deniedTitle')}
          message={t('reminder.deniedBody')}
          action={{ label: t('reminder.openSystemSettings'), onPress: onOpenSystemSettings }}
        />
      )}
    </>
  );
}
