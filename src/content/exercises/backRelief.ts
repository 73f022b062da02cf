import { defineExercises } from './defineExercises';

export const BACK_RELIEF_EXERCISES = defineExercises('backRelief', {
  catCow: { level: 1, position: 'seated', pacing: 'slowFlow' },
  pelvicRock: { level: 1, position: 'seated', pacing: 'flow' },
  seatedTwist: { level: 1, position: 'seated', pacing: 'stretch', bilateral: true },
  sideReach: { level: 2, position: 'seated', pacing: 'stretch', bilateral: true },
  upperBackStretch: { level: 1, position: 'seated', pacing: 'shortStretch' },
  forwardFold: { level: 2, position: 'seated', pacing: 'shortStretch' },
  kneeHug: { level: 2, position: 'seated', pacing: 'stretch', bilateral: true },
  figureFour: { level: 3, position: 'seated', pacing: 'stretch', bilateral: true },
  hamstringStretch: { level: 1, position: 'seated', pacing: 'stretch', bilateral: true },
  standingBackBend: { level: 2, position: 'standing', pacing: 'flow' },
  sideSlide: { level: 1, position: 'standing', pacing: 'flow', bilateral: true },
  hipShift: { level: 1, position: 'standing', pacing: 'briskFlow', bilateral: true },
  hipFlexorStretch: { level: 2, position: 'standing', pacing: 'stretch', bilateral: true },
  wallBackStretch: { level: 2, position: 'standing', pacing: 'shortStretch' },
  backLegLift: { level: 3, position: 'standing', pacing: 'effort', bilateral: true },
});
