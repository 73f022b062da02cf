import { defineExercises } from './defineExercises';

export const POSTURE_EXERCISES = defineExercises('posture', {
  chinTuck: { level: 1, position: 'seated', pacing: 'effort' },
  smallNod: { level: 1, position: 'seated', pacing: 'effort' },
  sitTall: { level: 1, position: 'seated', pacing: 'effort' },
  openStance: { level: 1, position: 'standing', pacing: 'effort' },
  wallStand: { level: 1, position: 'standing', pacing: 'endurance' },
  foreheadPress: { level: 2, position: 'seated', pacing: 'effort' },
  backHeadPress: { level: 2, position: 'seated', pacing: 'effort' },
  sideHeadPress: { level: 2, position: 'seated', pacing: 'effort', bilateral: true },
  turnPress: { level: 3, position: 'seated', pacing: 'effort', bilateral: true },
  tuckAndTurn: { level: 2, position: 'seated', pacing: 'slowFlow', bilateral: true },
  straightBackLean: { level: 2, position: 'seated', pacing: 'endurance' },
  neckLift: { level: 3, position: 'seated', pacing: 'endurance' },
  airplaneHold: { level: 3, position: 'standing', pacing: 'endurance' },
  wallPlank: { level: 3, position: 'standing', pacing: 'endurance' },
  tallHeelRaise: { level: 2, position: 'standing', pacing: 'effort' },
});
