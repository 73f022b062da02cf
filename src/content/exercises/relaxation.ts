import { defineExercises } from './defineExercises';

export const RELAXATION_EXERCISES = defineExercises('relaxation', {
  sideNeckStretch: { level: 1, position: 'seated', pacing: 'stretch', bilateral: true },
  diagonalNeckStretch: { level: 1, position: 'seated', pacing: 'stretch', bilateral: true },
  napeStretch: { level: 2, position: 'seated', pacing: 'shortStretch' },
  shrugRelease: { level: 1, position: 'seated', pacing: 'effort' },
  bellyBreath: { level: 1, position: 'seated', pacing: 'breath' },
  ribBreath: { level: 1, position: 'seated', pacing: 'breath' },
  sunBreath: { level: 1, position: 'standing', pacing: 'breath' },
  jawRelease: { level: 1, position: 'seated', pacing: 'flow' },
  eyePalming: { level: 1, position: 'seated', pacing: 'stretch' },
  templeMassage: { level: 1, position: 'seated', pacing: 'briskFlow' },
  skullBaseMassage: { level: 1, position: 'seated', pacing: 'briskFlow' },
  shoulderKnead: { level: 1, position: 'seated', pacing: 'flow', bilateral: true },
  selfHug: { level: 1, position: 'seated', pacing: 'shortStretch' },
  fistRelease: { level: 1, position: 'seated', pacing: 'effort' },
  armPendulum: { level: 1, position: 'standing', pacing: 'briskFlow', bilateral: true },
});
