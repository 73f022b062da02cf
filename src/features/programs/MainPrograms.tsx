import { router } from 'expo-router';

import { Touchable } from '@/components/Touchable';
import { getProgram, MAIN_PROGRAMS, RECOMMENDED_PROGRAM_ID } from '@/content/programs';
import { findMainProgram } from '@/state/enrollments';
import { useUserData } from '@/state/userData';

import { MainProgramHero } from './MainProgramHero';
import { MainProgramRow } from './ProgramRows';

/** The user's program, or else the recommended one, above the other main programs. */
export function MainPrograms() {
  const featuredProgram =
    useUserData(({ enrollments }) => findMainProgram(enrollments)?.program) ??
    getProgram(RECOMMENDED_PROGRAM_ID);
  return (
    <>
      <Touchable onPress={() => router.navigate(`/programs/${featuredProgram.id}`)}>
        <MainProgramHero program={featuredProgram} />
      </Touchable>
      {MAIN_PROGRAMS.filter((program) => program !== featuredProgram).map((program) => (
        <MainProgramRow key={program.id} program={program} />
      ))}
    </>
  );
}
