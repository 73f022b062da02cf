import { buildSessionItems } from './sessionItems';

const SESSION = {
  coverExerciseId: 'chinTuck',
  warmUp: ['shoulderRoll'],
  work: ['chinTuck'],
  release: ['chestOpener'],
};

describe('buildSessionItems', () => {
  it('adds extra repetitions to the work exercises only', () => {
    const items = buildSessionItems({ ...SESSION, extraRepetitions: 2 });
    expect(items.map((item) => item.seconds)).toEqual([30, 50, 30]);
  });

  it('rests longer before a change from sitting to standing', () => {
    expect(buildSessionItems(SESSION).map((item) => item.restSeconds)).toEqual([5, 10, 5]);
  });
});
