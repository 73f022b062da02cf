import { TIMING_PERCENT } from '@/domain/settings';
import { useTranslation } from '@/i18n';

import { Row, type RowProps } from './Row';
import { Stepper } from './Stepper';

export interface TimingScaleRowProps extends Pick<RowProps, 'icon' | 'subtitle' | 'variant'> {
  /** A whole percentage. */
  value: number;
  onChange: (timingPercent: number) => void;
}

export function TimingScaleRow({ value, onChange, ...rowProps }: TimingScaleRowProps) {
  const { t, format } = useTranslation();
  const label = t('common.timingScale');
  return (
    <Row
      title={label}
      trailing={
        <Stepper
          {...TIMING_PERCENT}
          label={label}
          value={value}
          valueText={format.percent(value)}
          onChange={onChange}
        />
      }
      {...rowProps}
    />
  );
}
