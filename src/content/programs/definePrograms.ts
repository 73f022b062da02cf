import type { Category } from '../../domain/exercise';
import type { Program } from '../../domain/program';
import type { ExerciseId } from '../exercises';
import { buildSessionItems, type SessionDefinition } from './sessionItems';

const DAY_INDEXES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14] as const;
type DayIndex = (typeof DAY_INDEXES)[number];

type HeadingKey<Id extends string> = `programs.${Id}.${'title' | 'summary'}`;
type DayTitleKey<Id extends string> = `programs.${Id}.days.day${DayIndex}`;

interface MainProgramDefinition extends Pick<Program, 'level' | 'freeDays'> {
  readonly coverExerciseId: ExerciseId;
  readonly days: Record<DayIndex, SessionDefinition>;
}

interface FocusProgramDefinition extends SessionDefinition, Pick<Program, 'level' | 'free'> {
  readonly category: Category;
}

export function defineMainProgram<Id extends string>(
  id: Id,
  { level, freeDays, coverExerciseId, days }: MainProgramDefinition,
): Program<HeadingKey<Id> | DayTitleKey<Id>> {
  return {
    id,
    kind: 'main',
    category: null,
    titleKey: `programs.${id}.title`,
    summaryKey: `programs.${id}.summary`,
    level,
    coverExerciseId,
    dayCount: DAY_INDEXES.length,
    freeDays,
    free: freeDays === DAY_INDEXES.length,
    days: DAY_INDEXES.map((dayIndex) => ({
      programId: id,
      dayIndex,
      titleKey: `programs.${id}.days.day${dayIndex}`,
      coverExerciseId: days[dayIndex].coverExerciseId,
      items: buildSessionItems(days[dayIndex]),
    })),
  };
}

/** A focus program is one repeatable session, which takes the program's title. */
export function defineFocusPrograms<Id extends string>(
  definitions: Record<Id, FocusProgramDefinition>,
): readonly Program<HeadingKey<Id>>[] {
  return (Object.keys(definitions) as Id[]).map((id) => {
    const { category, level, free, coverExerciseId } = definitions[id];
    const titleKey = `programs.${id}.title` as const;
    const items = buildSessionItems(definitions[id]);
    return {
      id,
      kind: 'focus',
      category,
      titleKey,
      summaryKey: `programs.${id}.summary`,
      level,
      coverExerciseId,
      dayCount: 1,
      freeDays: free ? 1 : 0,
      free,
      days: [{ programId: id, dayIndex: 1, titleKey, coverExerciseId, items }],
    };
  });
}
