import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { useTranslation } from '@/i18n';
import { useTheme } from '@/theme';

import { Button } from './Button';
import type { TimeInputProps } from './TimeInput.types';

const REFERENCE_DAY = '2024-01-15';

export function TimeInput({ label, value, onChange, testID }: TimeInputProps) {
  const { colors, scheme } = useTheme();
  const { format } = useTranslation();
  const pickerProps = {
    mode: 'time',
    // After travel, the picker has the new time zone while `Date` in Hermes keeps the old one.
    timeZoneName: 'UTC',
    value: new Date(`${REFERENCE_DAY}T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    const timeText = format.timeOfDay(value);
    return (
      <Button
        variant="secondary"
        label={timeText}
        aria-label={label}
        aria-valuetext={timeText}
        testID={testID}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={label}
      accentColor={colors.primary}
      themeVariant={scheme}
      testID={testID}
    />
  );
}
