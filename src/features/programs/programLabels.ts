import type { Program } from '@/domain/program';
import type { Translator } from '@/i18n';

/** For example "14 days · Moderate". */
export function getLengthAndLevel(program: Program, { t, format }: Translator): string {
  return format.labels(
    t('common.dayCount', { count: program.dayCount }),
    t(`common.level${program.level}`),
  );
}
