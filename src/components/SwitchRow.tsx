import { Row, type RowProps } from './Row';
import { SwitchMark } from './SwitchMark';

export interface SwitchRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'variant' | 'disabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark checked={value} />}
      {...rowProps}
    />
  );
}
