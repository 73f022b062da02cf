import { SegmentedControl } from '@/components/SegmentedControl';
import { CHART_RANGES, type ChartRange } from '@/domain/chartWindow';
import { useTranslation } from '@/i18n';

const RANGE_ORDER: readonly ChartRange[] = ['week', 'month', 'year'];
const UNIT_COUNT_KEYS = { day: 'common.dayCount', month: 'progress.monthCount' } as const;

interface RangeSwitchProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeSwitch({ value, onChange }: RangeSwitchProps) {
  const { t } = useTranslation();
  const options = RANGE_ORDER.map((range) => {
    const { unit, bucketCount } = CHART_RANGES[range];
    return { value: range, label: t(UNIT_COUNT_KEYS[unit], { count: bucketCount }) };
  });
  return (
    <SegmentedControl
      label={t('progress.period')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
