import { findProgram, FOCUS_PROGRAMS, getProgram, getProgramDay, MAIN_PROGRAMS, PROGRAMS } from '.';
import { CATEGORIES, getRepetitionSeconds } from '../../domain/exercise';
import { buildPlan, estimateRealSeconds } from '../../domain/plan';
import { EXERCISES, getExercise } from '../exercises';

const SESSIONS = PROGRAMS.flatMap((program) => program.days);

const buildDefaultPlan = ({ items }) =>
  buildPlan(items, { timingPercent: 100, intensityPercent: 100 }, getExercise);
const getExerciseIds = ({ items }) => items.map((item) => item.exerciseId);
const getExercises = (session) => getExerciseIds(session).map(getExercise);

/** Mean of `getValue(exercise)` over `sessions`, weighted by work time. */
function getWeightedMean(sessions, getValue) {
  let weightedSum = 0;
  let totalSeconds = 0;
  for (const { exerciseId, sideSeconds, sideCount } of sessions.flatMap(buildDefaultPlan)) {
    weightedSum += getValue(getExercise(exerciseId)) * sideSeconds * sideCount;
    totalSeconds += sideSeconds * sideCount;
  }
  return weightedSum / totalSeconds;
}

const getKindShare = (programId, kind) =>
  getWeightedMean(getProgram(programId).days, (exercise) => Number(exercise.kind === kind));

describe('the main programs', () => {
  it('are three of 14 days, with only the first 10 days of Gentle Start free', () => {
    expect(MAIN_PROGRAMS).toMatchObject([
      { id: 'gentleStart', level: 1, dayCount: 14, freeDays: 10, free: false },
      { id: 'steadyStrength', level: 2, dayCount: 14, freeDays: 0, free: false },
      { id: 'strongAndTall', level: 3, dayCount: 14, freeDays: 0, free: false },
    ]);
  });

  it('have 42 sessions', () => {
    expect(MAIN_PROGRAMS.flatMap((program) => program.days)).toHaveLength(42);
  });

  it.each([2, 3, 4, 5, 6])('raise the mean exercise level in week %i', (weekNumber) => {
    const days = MAIN_PROGRAMS.flatMap((program) => program.days);
    const getMeanLevel = (week) =>
      getWeightedMean(days.slice(7 * (week - 1), 7 * week), ({ level }) => level);
    expect(getMeanLevel(weekNumber)).toBeGreaterThan(getMeanLevel(weekNumber - 1));
  });

  it('start with mostly mobility', () => {
    expect(getKindShare('gentleStart', 'flow')).toBeGreaterThan(0.5);
  });

  it('end with about half strength and endurance', () => {
    expect(Math.abs(getKindShare('strongAndTall', 'effort') - 0.5)).toBeLessThan(0.1);
  });

  it('keep level 3 exercises out of Gentle Start', () => {
    const exercises = getProgram('gentleStart').days.flatMap(getExercises);
    expect(exercises.filter(({ level }) => level === 3)).toEqual([]);
  });

  it('begin with six seated exercises', () => {
    const positions = getExercises(getProgramDay('gentleStart', 1)).map(({ position }) => position);
    expect(positions).toEqual(Array(6).fill('seated'));
  });
});

describe('the focus programs', () => {
  it.each(CATEGORIES)('are three single sessions in %s, the first of them free', (category) => {
    expect(FOCUS_PROGRAMS.filter((program) => program.category === category)).toMatchObject([
      { dayCount: 1, free: true, freeDays: 1 },
      { dayCount: 1, free: false, freeDays: 0 },
      { dayCount: 1, free: false, freeDays: 0 },
    ]);
  });
});

describe('all programs together', () => {
  it('have 18 distinct ids', () => {
    expect(new Set(PROGRAMS.map(({ id }) => id)).size).toBe(18);
  });

  it('use every exercise', () => {
    expect(new Set(SESSIONS.flatMap(getExerciseIds))).toEqual(
      new Set(EXERCISES.map(({ id }) => id)),
    );
  });

  it('have no two sessions with the same set of exercises', () => {
    const signatures = SESSIONS.map((session) => getExerciseIds(session).sort().join());
    expect(new Set(signatures).size).toBe(57);
  });
});

describe('every session', () => {
  const findSessionNames = (predicate) =>
    SESSIONS.filter(predicate).map(({ programId, dayIndex }) => `${programId} day ${dayIndex}`);

  it('takes 4 to 6 minutes at default settings, speech included', () => {
    const outOfRange = findSessionNames((session) => {
      const seconds = estimateRealSeconds(buildDefaultPlan(session));
      return seconds < 240 || seconds > 360;
    });
    expect(outOfRange).toEqual([]);
  });

  it('fits whole repetitions in each item', () => {
    const hasPartialRepetition = ({ exerciseId, seconds }) =>
      seconds % getRepetitionSeconds(getExercise(exerciseId).tempo) !== 0;
    expect(findSessionNames(({ items }) => items.some(hasPartialRepetition))).toEqual([]);
  });

  it('starts with a movement that has no hold', () => {
    expect(findSessionNames((session) => getExercises(session)[0].kind !== 'flow')).toEqual([]);
  });

  it('never ends with an effort', () => {
    expect(findSessionNames((session) => getExercises(session).at(-1).kind === 'effort')).toEqual(
      [],
    );
  });

  it('changes between sitting and standing at most once', () => {
    const countChanges = (exercises) =>
      exercises.slice(1).filter(({ position }, index) => position !== exercises[index].position)
        .length;
    expect(findSessionNames((session) => countChanges(getExercises(session)) > 1)).toEqual([]);
  });

  it('repeats no exercise', () => {
    expect(
      findSessionNames((session) => new Set(getExerciseIds(session)).size < session.items.length),
    ).toEqual([]);
  });

  it('contains its cover exercise', () => {
    expect(
      findSessionNames((session) => !getExerciseIds(session).includes(session.coverExerciseId)),
    ).toEqual([]);
  });
});

describe('program lookup', () => {
  it('treats dayIndex as 1-based', () => {
    expect(getProgramDay('gentleStart', 14)).toMatchObject({
      programId: 'gentleStart',
      dayIndex: 14,
    });
  });

  it.each([0, 15])('throws for dayIndex %i', (dayIndex) => {
    expect(() => getProgramDay('gentleStart', dayIndex)).toThrow(RangeError);
  });

  it('finds nothing for an unknown id', () => {
    expect(findProgram('marathon')).toBeUndefined();
  });

  it('throws an error that names an unknown id', () => {
    expect(() => getProgram('marathon')).toThrow('Unknown program id: marathon');
  });
});
