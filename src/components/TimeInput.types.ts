export interface TimeInputProps {
  label: string;
  /** A 24-hour time of day, as 'HH:mm'. */
  value: string;
  onChange: (value: string) => void;
  testID?: string;
}
