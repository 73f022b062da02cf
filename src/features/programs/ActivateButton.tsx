import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { countDaysDone } from '@/domain/enrollment';
import { useTranslation } from '@/i18n';
import { findMainProgram } from '@/state/enrollments';
import { activateProgram } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';
import { useUserData } from '@/state/userData';

import { useDayAccess, useEnrollment, type ProgramProps } from './programHooks';
import { UnlockButton } from './UnlockButton';

function useActiveProgram() {
  const mainProgram = findMainProgram(useUserData(({ enrollments }) => enrollments));
  return mainProgram?.enrollment.status === 'active' ? mainProgram : undefined;
}

/** For a main program that is not the active one. */
export function ActivateButton({ program }: ProgramProps) {
  const { t } = useTranslation();
  const isSwitch = useActiveProgram() !== undefined;
  const isCompleted = useEnrollment(program)?.status === 'completed';
  const access = useDayAccess(program, 1);
  if (access !== 'allowed') return <UnlockButton program={program} dayIndex={1} />;
  const startKey = isCompleted ? 'today.repeatProgram' : 'today.chooseRecommended';
  return (
    <EnrollButton program={program} label={t(isSwitch ? 'programsTab.switchProgram' : startKey)} />
  );
}

/** Shown only while `program` is active, has a day done, and its day 1 is unlocked. */
export function RestartButton({ program }: ProgramProps) {
  const { t } = useTranslation();
  const enrollment = useEnrollment(program);
  const access = useDayAccess(program, 1);
  const hasProgress = enrollment?.status === 'active' && countDaysDone(enrollment) > 0;
  if (!hasProgress || access !== 'allowed') return null;
  return <EnrollButton program={program} variant="secondary" label={t('programsTab.startOver')} />;
}

/** Starts `program` at day 1, after confirmation if the active program has a day done. */
function EnrollButton({
  program,
  label,
  variant,
}: ProgramProps & Pick<ButtonProps, 'label' | 'variant'>) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const activation = useAsyncAction(activateProgram);
  const active = useActiveProgram();
  const resetsProgress = active !== undefined && countDaysDone(active.enrollment) > 0;

  function startProgram(): void {
    setIsConfirming(false);
    activation.run(program.id);
  }

  return (
    <>
      <Button
        variant={variant}
        label={label}
        loading={activation.isPending}
        onPress={resetsProgress ? () => setIsConfirming(true) : startProgram}
      />
      {resetsProgress && (
        <ConfirmSheet
          visible={isConfirming}
          title={t('programsTab.resetTitle')}
          message={t('programsTab.resetBody', { program: t(active.program.titleKey) })}
          confirmLabel={label}
          destructive
          onConfirm={startProgram}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
