import { InnerScreen } from '@/components/InnerScreen';
import { useTranslation } from '@/i18n';
import { goToToday, useLeaveForToday } from '@/state/navigation';
import { useTodayWorkout } from '@/state/todayWorkout';

import { ProgramComplete } from './ProgramComplete';

export function ProgramCompleteScreen() {
  const { t } = useTranslation();
  const workout = useTodayWorkout();
  useLeaveForToday(workout.status !== 'finished');
  return (
    <InnerScreen title={t('today.congratulations')} backKind="close" onBack={goToToday}>
      {workout.status === 'finished' && <ProgramComplete program={workout.program} />}
    </InnerScreen>
  );
}
