import { EXERCISES, findExercise, getExercise } from '.';
import { CATEGORIES, getRepetitionSeconds } from '../../domain/exercise';
import english from '../../i18n/locales/en/content.json';

const HOLD_SECONDS_BY_KIND = { flow: [0, 0], breath: [0, 0], effort: [5, 10], stretch: [10, 30] };

const countSentences = (text) => text.match(/[.!?](\s|$)/g).length;

describe('the exercise catalog', () => {
  it('has 75 distinct ids', () => {
    expect(new Set(EXERCISES.map(({ id }) => id)).size).toBe(75);
  });

  it.each(CATEGORIES)('has 15 exercises in %s', (category) => {
    expect(EXERCISES.filter((exercise) => exercise.category === category)).toHaveLength(15);
  });

  it.each(['title', 'instruction', 'whyNote'])('gives each exercise a distinct %s', (field) => {
    expect(new Set(EXERCISES.map(({ id }) => english.exercises[id][field])).size).toBe(75);
  });
});

describe('every exercise', () => {
  /** Returns ids, so that a failure names the exercises that violate the rule. */
  const findViolations = (isValid) =>
    EXERCISES.filter(
      (exercise) => !isValid({ ...exercise, ...english.exercises[exercise.id] }),
    ).map(({ id }) => id);

  it('fits whole repetitions in its default seconds', () => {
    expect(
      findViolations(
        ({ defaultSeconds, tempo }) => defaultSeconds % getRepetitionSeconds(tempo) === 0,
      ),
    ).toEqual([]);
  });

  it('holds within the limits of its kind', () => {
    const violations = findViolations(({ kind, tempo }) => {
      const [minSeconds, maxSeconds] = HOLD_SECONDS_BY_KIND[kind];
      return tempo.holdSeconds >= minSeconds && tempo.holdSeconds <= maxSeconds;
    });
    expect(violations).toEqual([]);
  });

  it('has tempo phases that are multiples of 0.5 s', () => {
    expect(
      findViolations(({ tempo }) => Object.values(tempo).every((seconds) => seconds % 0.5 === 0)),
    ).toEqual([]);
  });

  it('has an instruction of at most 25 words', () => {
    expect(findViolations(({ instruction }) => instruction.split(' ').length <= 25)).toEqual([]);
  });

  it('has an instruction of at most two sentences', () => {
    expect(findViolations(({ instruction }) => countSentences(instruction) <= 2)).toEqual([]);
  });

  it('starts its instruction with its position', () => {
    const verbs = { seated: 'Sit ', standing: 'Stand ' };
    expect(
      findViolations(({ instruction, position }) => instruction.startsWith(verbs[position])),
    ).toEqual([]);
  });

  it('invites closed eyes only when seated', () => {
    expect(
      findViolations(
        ({ instruction, position }) =>
          position === 'seated' || !/close your eyes|eyes closed/i.test(instruction),
      ),
    ).toEqual([]);
  });

  it('has a why-note of one sentence', () => {
    expect(findViolations(({ whyNote }) => countSentences(whyNote) === 1)).toEqual([]);
  });
});

describe('exercise lookup', () => {
  it('returns the exercise with a known id', () => {
    expect(getExercise('chinTuck')).toMatchObject({
      category: 'posture',
      videoFile: 'chinTuck.mp4',
    });
  });

  it.each(['neckBridge', 'constructor'])('finds nothing for the unknown id %s', (id) => {
    expect(findExercise(id)).toBeUndefined();
  });

  it('throws an error that names an unknown id', () => {
    expect(() => getExercise('neckBridge')).toThrow('Unknown exercise id: neckBridge');
  });
});
