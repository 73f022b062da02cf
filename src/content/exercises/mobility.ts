import { defineExercises } from './defineExercises';

export const MOBILITY_EXERCISES = defineExercises('mobility', {
  shoulderRoll: { level: 1, position: 'seated', pacing: 'slowFlow' },
  neckTurn: { level: 1, position: 'seated', pacing: 'flow', bilateral: true },
  neckTilt: { level: 1, position: 'seated', pacing: 'flow', bilateral: true },
  chinToChest: { level: 1, position: 'seated', pacing: 'flow' },
  upwardGaze: { level: 2, position: 'seated', pacing: 'flow' },
  chinSweep: { level: 2, position: 'seated', pacing: 'flow', bilateral: true },
  shoulderSeesaw: { level: 1, position: 'seated', pacing: 'briskFlow', bilateral: true },
  elbowCircle: { level: 1, position: 'seated', pacing: 'slowFlow' },
  forwardArmRaise: { level: 1, position: 'standing', pacing: 'flow' },
  armOpener: { level: 1, position: 'standing', pacing: 'flow' },
  trunkTurn: { level: 1, position: 'seated', pacing: 'flow', bilateral: true },
  bowAndArrow: { level: 2, position: 'seated', pacing: 'flow', bilateral: true },
  ceilingReach: { level: 1, position: 'seated', pacing: 'flow', bilateral: true },
  armGlide: { level: 2, position: 'seated', pacing: 'flow', bilateral: true },
  wristWave: { level: 1, position: 'seated', pacing: 'briskFlow' },
});
