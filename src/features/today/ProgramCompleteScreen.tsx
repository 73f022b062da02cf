import { InnerScreen } from '@/components/InnerScreen';
import { useTranslation } from '@/i18n';
import { goToToday, useLeaveForToday } from '@/state/navigation';
import { useTodayWorkout } from '@/state/todayWorkout';

import { ProgramComplete } from './ProgramComplete';
import { ProgramCompleteActions } from './ProgramCompleteActions';

export function ProgramCompleteScreen() {
  const { t } = useTranslation();
  const workout = useTodayWorkout();
  const isFinished = workout.status === 'finished';
  useLeaveForToday(!isFinished);
  return (
    <InnerScreen
      title={t('today.congratulations')}
      backKind="close"
      onBack={goToToday}
      footer={isFinished && <ProgramCompleteActions program={workout.program} />}
    >
      {isFinished && <ProgramComplete program={workout.program} />}
    </InnerScreen>
  );
}
