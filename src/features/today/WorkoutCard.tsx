import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import type { IconName } from '@/components/Icon';
import { ProgramDayBar } from '@/components/ProgramDayBar';
import { Touchable } from '@/components/Touchable';
import { getProgramDay, type ProgramTextKey } from '@/content/programs';
import { countDaysDone } from '@/domain/enrollment';
import type { ProgramWorkout } from '@/domain/todayWorkout';
import { useTranslation } from '@/i18n';
import { useAccess } from '@/state/entitlement';
import { openTodayWorkout } from '@/state/navigation';
import { usePlan } from '@/state/plans';
import { getPlanSummary } from '@/state/session/labels';

const STATUS_ICONS: Partial<Record<ProgramWorkout['status'], IconName>> = {
  done: 'check',
  locked: 'lock',
};

interface WorkoutProps {
  workout: ProgramWorkout<ProgramTextKey>;
}

export function WorkoutCard({ workout }: WorkoutProps) {
  const translator = useTranslation();
  const { t } = translator;
  const { program, enrollment, dayIndex, status } = workout;
  const day = getProgramDay(program.id, dayIndex);
  const plan = usePlan(day.items, program.id);
  const isLocked = status === 'locked';
  const openPreview = () => router.navigate(`/programs/${program.id}/${dayIndex}`);
  return (
    <HeroCard>
      <Touchable
        accessibilityHint={isLocked ? undefined : t('today.preview')}
        onPress={isLocked ? openTodayWorkout : openPreview}
      >
        <HeroHeading
          overline={t(program.titleKey)}
          title={t('common.dayOfTotal', { day: dayIndex, total: program.dayCount })}
          lines={[
            t(day.titleKey),
            status === 'done' ? t('today.doneForToday') : getPlanSummary(plan, translator),
          ]}
          exerciseId={day.coverExerciseId}
          icon={STATUS_ICONS[status]}
          titleTestID="today-day"
        />
      </Touchable>
      <ProgramDayBar
        dayCount={program.dayCount}
        doneCount={countDaysDone(enrollment)}
        showCurrent={status !== 'done'}
      />
      <StartButton workout={workout} />
    </HeroCard>
  );
}

function StartButton({ workout }: WorkoutProps) {
  const { t } = useTranslation();
  const access = useAccess({ ...workout, kind: 'program' });
  const sharedProps = { onPress: openTodayWorkout, testID: 'today-start' };
  if (workout.status === 'done') {
    const icon = access === 'allowed' ? 'replay' : 'lock';
    return <Button variant="secondary" icon={icon} label={t('common.repeat')} {...sharedProps} />;
  }
  if (workout.status === 'locked') {
    const label =
      access === 'needsConnection'
        ? t('today.confirmSubscription')
        : t('today.unlockDay', { day: workout.dayIndex });
    return <Button variant="accent" icon="lock" label={label} {...sharedProps} />;
  }
  return <Button variant="accent" icon="play-arrow" label={t('common.start')} {...sharedProps} />;
}
