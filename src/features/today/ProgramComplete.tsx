import { router } from 'expo-router';
import { View } from 'react-native';

import { ExercisePoster } from '@/components/ExercisePoster';
import { FittedText } from '@/components/FittedText';
import { HeroCard } from '@/components/HeroCard';
import { IconTile } from '@/components/IconTile';
import { LockableRow } from '@/components/LockableRow';
import { ProgramDayBar } from '@/components/ProgramDayBar';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { findNextProgram, type ProgramTextKey } from '@/content/programs';
import type { Program } from '@/domain/program';
import { useTranslation } from '@/i18n';
import { useAccess } from '@/state/entitlement';

interface ProgramProps {
  program: Program<ProgramTextKey>;
}

/** Congratulates the user on a finished program, and introduces the next one. */
export function ProgramComplete({ program }: ProgramProps) {
  const { t } = useTranslation();
  const nextProgram = findNextProgram(program.id);
  return (
    <>
      <HeroCard>
        <IconTile icon="emoji-events" variant="accent" />
        <View>
          <Text variant="bodySmall" tone="quiet">
            {t(program.titleKey)}
          </Text>
          <FittedText variant="title" tone="accent" heading>
            {t('today.programComplete')}
          </FittedText>
          <Text variant="bodySmall" tone="quiet">
            {t('today.programCompleteBody')}
          </Text>
        </View>
        <ProgramDayBar dayCount={program.dayCount} doneCount={program.dayCount} />
      </HeroCard>
      {nextProgram && <NextProgram program={nextProgram} />}
    </>
  );
}

function NextProgram({ program }: ProgramProps) {
  const { t } = useTranslation();
  const isLocked = useAccess({ kind: 'program', program, dayIndex: 1 }) === 'needsPro';
  return (
    <>
      <SectionTitle title={t('player.upNext')} />
      <LockableRow
        variant="card"
        leading={<ExercisePoster exerciseId={program.coverExerciseId} />}
        title={t(program.titleKey)}
        subtitle={t(program.summaryKey)}
        isLocked={isLocked}
        onPress={() => router.navigate(`/programs/${program.id}`)}
      />
    </>
  );
}
