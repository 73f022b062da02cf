import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n';
import { openSession } from '@/state/navigation';

import { ActivateButton } from './ActivateButton';
import { useDayAccess, useDayStatus, type ProgramDayProps } from './programHooks';
import { UnlockButton } from './UnlockButton';

/** The main action for a program day, or the reason why the day cannot start yet. */
export function DayAction({ program, dayIndex }: ProgramDayProps) {
  const { t } = useTranslation();
  const status = useDayStatus(program, dayIndex);
  const access = useDayAccess(program, dayIndex);
  const startDay = () => openSession({ kind: 'program', programId: program.id, dayIndex });

  if (access !== 'allowed') return <UnlockButton program={program} dayIndex={dayIndex} />;
  switch (status) {
    case 'ready': {
      const label =
        program.kind === 'focus' ? t('common.start') : t('programsTab.startDay', { day: dayIndex });
      return <Button icon="play-arrow" label={label} onPress={startDay} />;
    }
    case 'done': {
      const label = t('programsTab.repeatDay', { day: dayIndex });
      return <Button icon="replay" label={label} onPress={startDay} />;
    }
    case 'tomorrow':
      return <Explanation text={t('programsTab.opensTomorrow')} />;
    case 'later':
      return <Explanation text={t('programsTab.previewOnly', { day: dayIndex - 1 })} />;
    case 'notEnrolled':
      return (
        <>
          <Explanation text={t('programsTab.notActive')} />
          <ActivateButton program={program} />
        </>
      );
  }
}

function Explanation({ text }: { text: string }) {
  return (
    <Text variant="bodySmall" tone="quiet" align="center">
      {text}
    </Text>
  );
}
