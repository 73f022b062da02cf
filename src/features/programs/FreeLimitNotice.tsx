import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n';

import { useDayAccess, type ProgramProps } from './programHooks';

/** Tells a free user how much of a main program is free. */
export function FreeLimitNotice({ program }: ProgramProps) {
  const { t } = useTranslation();
  if (useDayAccess(program, program.dayCount) !== 'needsPro') return null;
  const message =
    program.freeDays > 0
      ? t('programsTab.freeLimit', { day: program.freeDays })
      : t('programsTab.proOnly');
  return <Notice message={message} />;
}
