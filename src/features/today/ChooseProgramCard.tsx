import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { HeroHeading } from '@/components/HeroHeading';
import { SectionTitle } from '@/components/SectionTitle';
import { getProgram, RECOMMENDED_PROGRAM_ID } from '@/content/programs';
import { useTranslation } from '@/i18n';
import { activateProgram } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';

export function ChooseProgramCard() {
  const { t, format } = useTranslation();
  const program = getProgram(RECOMMENDED_PROGRAM_ID);
  const activation = useAsyncAction(activateProgram);
  return (
    <>
      <SectionTitle title={t('common.chooseProgram')} />
      <HeroCard>
        <HeroHeading
          overline={t('today.recommended')}
          title={t(program.titleKey)}
          lines={[
            t(program.summaryKey),
            format.labels(
              t('common.dayCount', { count: program.dayCount }),
              t('today.freeDays', { count: program.freeDays }),
            ),
          ]}
          exerciseId={program.coverExerciseId}
        />
        <Button
          variant="accent"
          label={t('today.chooseRecommended')}
          onPress={() => activation.run(program.id)}
          testID="today-recommended"
        />
        <Button
          variant="secondary"
          label={t('today.allPrograms')}
          onPress={() => router.navigate('/programs')}
        />
      </HeroCard>
    </>
  );
}
