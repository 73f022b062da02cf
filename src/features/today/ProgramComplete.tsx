import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ExercisePoster } from '@/components/ExercisePoster';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { ProgramDayBar } from '@/components/ProgramDayBar';
import { Row } from '@/components/Row';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { MAIN_PROGRAMS, type ProgramTextKey } from '@/content/programs';
import type { Program } from '@/domain/program';
import { useTranslation } from '@/i18n';
import { activateProgram } from '@/state/navigation';
import { useAsyncAction } from '@/state/useAsyncAction';

/** Congratulates the user on a finished program, and offers the next one or a repeat. */
export function ProgramComplete({ program }: { program: Program<ProgramTextKey> }) {
  const { t } = useTranslation();
  const activation = useAsyncAction(activateProgram);
  const nextProgram = MAIN_PROGRAMS[MAIN_PROGRAMS.indexOf(program) + 1];
  return (
    <>
      <HeroCard>
        <IconTile icon="emoji-events" variant="accent" />
        <View>
          <Text variant="bodySmall" tone="quiet">
            {t(program.titleKey)}
          </Text>
          <Text variant="title" tone="accent" heading>
            {t('today.programComplete')}
          </Text>
          <Text variant="bodySmall" tone="quiet">
            {t('today.programCompleteBody')}
          </Text>
        </View>
        <ProgramDayBar dayCount={program.dayCount} doneCount={program.dayCount} />
      </HeroCard>
      {nextProgram && (
        <>
          <SectionTitle title={t('player.upNext')} />
          <Row
            variant="card"
            leading={<ExercisePoster exerciseId={nextProgram.coverExerciseId} />}
            title={t(nextProgram.titleKey)}
            subtitle={t(nextProgram.summaryKey)}
            chevron
            onPress={() => router.navigate(`/programs/${nextProgram.id}`)}
          />
          <Button label={t('today.nextProgram')} onPress={() => activation.run(nextProgram.id)} />
        </>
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
