import { FOCUS_CATALOG } from './focus';
import { GENTLE_START } from './gentleStart';
import { STEADY_STRENGTH } from './steadyStrength';
import { STRONG_AND_TALL } from './strongAndTall';
import type { Program, ProgramDay } from '../../domain/program';

const MAIN_CATALOG = [GENTLE_START, STEADY_STRENGTH, STRONG_AND_TALL];

export type ProgramTextKey = (typeof MAIN_CATALOG | typeof FOCUS_CATALOG)[number]['titleKey'];

/** Ordered from gentle to advanced. */
export const MAIN_PROGRAMS: readonly Program<ProgramTextKey>[] = MAIN_CATALOG;
export const FOCUS_PROGRAMS: readonly Program<ProgramTextKey>[] = FOCUS_CATALOG;
export const PROGRAMS: readonly Program<ProgramTextKey>[] = [...MAIN_PROGRAMS, ...FOCUS_PROGRAMS];

export const RECOMMENDED_PROGRAM_ID = GENTLE_START.id;

/** For an id from a link or from stored data, which may be unknown. */
export function findProgram(id: string): Program<ProgramTextKey> | undefined {
  return PROGRAMS.find((program) => program.id === id);
}

export function getProgram(id: string): Program<ProgramTextKey> {
  const program = findProgram(id);
  if (!program) throw new Error(`Unknown program id: ${id}`);
  return program;
}

/** `dayIndex` is 1-based. */
export function getProgramDay(programId: string, dayIndex: number): ProgramDay<ProgramTextKey> {
  const day = getProgram(programId).days[dayIndex - 1];
  if (!day) throw new RangeError(`Program ${programId} has no dayIndex ${dayIndex}`);
  return day;
}

/** The main program that follows the main program `programId`, if there is one. */
export function findNextProgram(programId: string): Program<ProgramTextKey> | undefined {
  return MAIN_PROGRAMS[MAIN_PROGRAMS.findIndex(({ id }) => id === programId) + 1];
}
