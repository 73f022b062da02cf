import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { TabScreen } from '@/components/TabScreen';
import { useTranslation } from '@/i18n';
import { useSessionStore } from '@/state/session/store';
import { useToday } from '@/state/time';
import { useTodayWorkout } from '@/state/todayWorkout';

import { ChooseProgramCard } from './ChooseProgramCard';
import { ProgramComplete } from './ProgramComplete';
import { ProgramCompleteActions } from './ProgramCompleteActions';
import { ResumeCard } from './ResumeCard';
import { ShortcutTiles } from './ShortcutTiles';
import { StreakButton } from './StreakButton';
import { CautionTip, DailyTip } from './Tips';
import { TomorrowRow } from './TomorrowRow';
import { WeekStrip } from './WeekStrip';
import { WorkoutCard } from './WorkoutCard';

export function TodayScreen() {
  const { t, format } = useTranslation();
  return (
    <TabScreen
      title={t('common.today')}
      overline={format.date(useToday(), 'weekdayDayMonth')}
      trailing={
        <>
          <StreakButton />
          <IconButton
            icon="settings"
            label={t('common.settings')}
            onPress={() => router.navigate('/settings')}
          />
        </>
      }
    >
      <WeekStrip />
      <CautionTip />
      <WorkoutSection />
      <ShortcutTiles />
      <DailyTip />
    </TabScreen>
  );
}

function WorkoutSection() {
  const workout = useTodayWorkout();
  const resumable = useSessionStore((state) => state.resumable);
  if (resumable) return <ResumeCard checkpoint={resumable} />;
  if (workout.status === 'noProgram') return <ChooseProgramCard />;
  if (workout.status === 'finished') {
    return (
      <>
        <ProgramComplete program={workout.program} />
        <ProgramCompleteActions program={workout.program} />
      </>
    );
  }
  return (
    <>
      <WorkoutCard workout={workout} />
      {workout.status === 'done' && (
        <TomorrowRow program={workout.program} dayIndex={workout.enrollment.currentDay} />
      )}
    </>
  );
}
