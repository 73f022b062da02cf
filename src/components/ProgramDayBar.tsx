import { useTranslation } from '@/i18n';

import { SegmentedProgress } from './SegmentedProgress';

export interface ProgramDayBarProps {
  dayCount: number;
  doneCount: number;
  /** Highlights the day after the done ones. */
  showCurrent?: boolean;
}

/** The bar under "Day N of 14". */
export function ProgramDayBar({ dayCount, doneCount, showCurrent }: ProgramDayBarProps) {
  const { t } = useTranslation();
  return (
    <SegmentedProgress
      label={t('today.daysDone', { done: doneCount, total: dayCount })}
      count={dayCount}
      value={doneCount}
      showCurrent={showCurrent}
    />
  );
}
