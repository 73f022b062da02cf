import { defineMainProgram } from './definePrograms';

/** Mostly mobility. The second week introduces light holds for the neck and shoulder blades. */
export const GENTLE_START = defineMainProgram('gentleStart', {
  level: 1,
  freeDays: 10,
  coverExerciseId: 'sideNeckStretch',
  days: {
    1: {
      coverExerciseId: 'sideNeckStretch',
      warmUp: ['shoulderRoll', 'neckTurn'],
      work: ['chinToChest', 'chinTuck'],
      release: ['sideNeckStretch', 'bellyBreath'],
    },
    2: {
      coverExerciseId: 'elbowCircle',
      warmUp: ['shoulderSeesaw', 'elbowCircle'],
      work: ['neckTilt', 'bladeSqueeze'],
      release: ['shoulderKnead', 'selfHug'],
    },
    3: {
      coverExerciseId: 'catCow',
      warmUp: ['shoulderRoll', 'pelvicRock'],
      work: ['catCow', 'trunkTurn', 'chinTuck'],
      release: ['upperBackStretch'],
    },
    4: {
      coverExerciseId: 'neckTurn',
      warmUp: ['elbowCircle', 'chinToChest'],
      work: ['neckTurn', 'smallNod'],
      release: ['diagonalNeckStretch', 'jawRelease'],
    },
    5: {
      coverExerciseId: 'neckTilt',
      warmUp: ['shoulderSeesaw', 'neckTilt'],
      work: ['ceilingReach', 'bladeSqueeze'],
      release: ['sideNeckStretch', 'ribBreath'],
    },
    6: {
      coverExerciseId: 'armOpener',
      warmUp: ['shoulderRoll', 'neckTurn'],
      work: ['forwardArmRaise', 'armOpener', 'openStance'],
      release: ['chestOpener'],
    },
    7: {
      coverExerciseId: 'templeMassage',
      warmUp: ['wristWave', 'neckTilt'],
      work: ['catCow', 'chinTuck'],
      release: ['templeMassage', 'eyePalming'],
    },
    8: {
      coverExerciseId: 'chinTuck',
      warmUp: ['pelvicRock', 'chinSweep'],
      work: ['sitTall', 'chinTuck'],
      release: ['seatedTwist', 'ribBreath'],
    },
    9: {
      coverExerciseId: 'seatedRow',
      warmUp: ['elbowCircle', 'trunkTurn'],
      work: ['seatedRow', 'forearmFan'],
      release: ['upperBackOpener', 'shoulderKnead'],
    },
    10: {
      coverExerciseId: 'foreheadPress',
      warmUp: ['shoulderRoll', 'neckTurn'],
      work: ['smallNod', 'foreheadPress'],
      release: ['napeStretch', 'bellyBreath'],
    },
    11: {
      coverExerciseId: 'wallSlide',
      warmUp: ['armOpener', 'sideSlide'],
      work: ['wallStand', 'wallSlide'],
      release: ['wallChestStretch', 'sunBreath'],
    },
    12: {
      coverExerciseId: 'backHeadPress',
      warmUp: ['chinToChest', 'upwardGaze'],
      work: ['foreheadPress', 'backHeadPress'],
      release: ['diagonalNeckStretch', 'skullBaseMassage'],
    },
    13: {
      coverExerciseId: 'upperBackOpener',
      warmUp: ['shoulderRoll', 'bowAndArrow'],
      work: ['wSqueeze', 'sideHeadPress'],
      release: ['upperBackOpener', 'selfHug'],
    },
    14: {
      coverExerciseId: 'wSqueeze',
      warmUp: ['elbowCircle', 'chinSweep'],
      work: ['chinTuck', 'backHeadPress', 'wSqueeze'],
      release: ['sideNeckStretch'],
    },
  },
});
