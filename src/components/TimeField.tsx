import { Row, type RowProps } from './Row';
import { TimeInput } from './TimeInput';
import type { TimeInputProps } from './TimeInput.types';

export type TimeFieldProps = TimeInputProps & Pick<RowProps, 'icon' | 'variant'>;

/** A row with the platform's own time picker at its end. */
export function TimeField({ icon, variant, ...inputProps }: TimeFieldProps) {
  return (
    <Row
      title={inputProps.label}
      icon={icon}
      variant={variant}
      trailing={<TimeInput {...inputProps} />}
    />
  );
}
