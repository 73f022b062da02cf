import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { ProgramDayBar } from '@/components/ProgramDayBar';
import { countDaysDone, getLatestPlayableDay } from '@/domain/enrollment';
import { useTranslation } from '@/i18n';
import { useToday } from '@/state/time';

import { useEnrollment, type ProgramProps } from './programHooks';
import { getLengthAndLevel } from './programLabels';

export function MainProgramHero({ program }: ProgramProps) {
  const translator = useTranslation();
  const { t, format } = translator;
  const enrollment = useEnrollment(program);
  const today = useToday();

  function getOverline(): string {
    if (!enrollment) return getLengthAndLevel(program, translator);
    if (enrollment.status === 'completed') return t('today.programComplete');
    const day = getLatestPlayableDay(enrollment, today);
    return format.labels(
      t('programsTab.active'),
      t('common.dayOfTotal', { day, total: program.dayCount }),
    );
  }

  return (
    <HeroCard>
      <HeroHeading
        overline={getOverline()}
        title={t(program.titleKey)}
        lines={[t(program.summaryKey)]}
        exerciseId={program.coverExerciseId}
      />
      {enrollment && (
        <ProgramDayBar
          dayCount={program.dayCount}
          doneCount={countDaysDone(enrollment)}
          showCurrent={getLatestPlayableDay(enrollment, today) === enrollment.currentDay}
        />
      )}
    </HeroCard>
  );
}
