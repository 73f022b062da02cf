import { defineExercises } from './defineExercises';

export const UPPER_BACK_EXERCISES = defineExercises('upperBack', {
  bladeSqueeze: { level: 1, position: 'seated', pacing: 'effort' },
  seatedRow: { level: 1, position: 'seated', pacing: 'effort' },
  forearmFan: { level: 1, position: 'seated', pacing: 'effort' },
  wSqueeze: { level: 2, position: 'seated', pacing: 'effort' },
  upperBackOpener: { level: 2, position: 'seated', pacing: 'shortStretch' },
  butterflyArms: { level: 2, position: 'seated', pacing: 'flow' },
  chairPress: { level: 2, position: 'seated', pacing: 'effort' },
  goalpostRotation: { level: 3, position: 'standing', pacing: 'effort' },
  yRaise: { level: 3, position: 'standing', pacing: 'effort' },
  bentOverFly: { level: 3, position: 'standing', pacing: 'effort' },
  wallPushUp: { level: 2, position: 'standing', pacing: 'flow' },
  wallSlide: { level: 2, position: 'standing', pacing: 'flow' },
  wallAngel: { level: 3, position: 'standing', pacing: 'flow' },
  chestOpener: { level: 1, position: 'standing', pacing: 'shortStretch' },
  wallChestStretch: { level: 2, position: 'standing', pacing: 'stretch', bilateral: true },
});
