import { Button } from '@/components/Button';
import { findNextProgram } from '@/content/programs';
import type { Program } from '@/domain/program';
import { useTranslation } from '@/i18n';
import { activateProgram } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';

/** Offers the program after a finished `program`, or a repeat. */
export function ProgramCompleteActions({ program }: { program: Program }) {
  const { t } = useTranslation();
  const activation = useAsyncAction(activateProgram);
  const nextProgram = findNextProgram(program.id);
  return (
    <>
      {nextProgram && (
        <Button label={t('today.nextProgram')} onPress={() => activation.run(nextProgram.id)} />
      )}
      <Button
        variant={nextProgram ? 'secondary' : 'primary'}
        icon="replay"
        label={t('today.repeatProgram')}
        onPress={() => activation.run(program.id)}
      />
    </>
  );
}
