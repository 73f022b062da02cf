import { defineMainProgram } from './definePrograms';

/** Neck days alternate with shoulder blade days. The second week adds a repetition. */
export const STEADY_STRENGTH = defineMainProgram('steadyStrength', {
  level: 2,
  freeDays: 0,
  coverExerciseId: 'foreheadPress',
  days: {
    1: {
      coverExerciseId: 'chinTuck',
      warmUp: ['shoulderRoll', 'neckTurn'],
      work: ['chinTuck', 'foreheadPress', 'bladeSqueeze'],
      release: ['napeStretch'],
    },
    2: {
      coverExerciseId: 'seatedRow',
      warmUp: ['elbowCircle', 'bowAndArrow'],
      work: ['seatedRow', 'forearmFan', 'wSqueeze'],
      release: ['upperBackOpener'],
    },
    3: {
      coverExerciseId: 'sideHeadPress',
      warmUp: ['chinToChest', 'neckTilt'],
      work: ['foreheadPress', 'backHeadPress', 'sideHeadPress'],
      release: ['sideNeckStretch'],
    },
    4: {
      coverExerciseId: 'wallPushUp',
      warmUp: ['forwardArmRaise', 'armOpener'],
      work: ['wallStand', 'wallSlide', 'wallPushUp'],
      release: ['wallChestStretch'],
    },
    5: {
      coverExerciseId: 'tuckAndTurn',
      warmUp: ['shoulderSeesaw', 'chinSweep'],
      work: ['smallNod', 'tuckAndTurn', 'backHeadPress'],
      release: ['diagonalNeckStretch'],
    },
    6: {
      coverExerciseId: 'chairPress',
      warmUp: ['shoulderRoll', 'ceilingReach'],
      work: ['chairPress', 'butterflyArms', 'wSqueeze'],
      release: ['sideReach'],
    },
    7: {
      coverExerciseId: 'seatedTwist',
      warmUp: ['catCow', 'upwardGaze'],
      work: ['sitTall', 'chinTuck'],
      release: ['seatedTwist', 'forwardFold'],
    },
    8: {
      coverExerciseId: 'foreheadPress',
      warmUp: ['shoulderRoll', 'chinSweep'],
      work: ['chinTuck', 'foreheadPress', 'backHeadPress'],
      release: ['napeStretch'],
      extraRepetitions: 1,
    },
    9: {
      coverExerciseId: 'straightBackLean',
      warmUp: ['pelvicRock', 'bowAndArrow'],
      work: ['straightBackLean', 'seatedRow', 'chairPress'],
      release: ['kneeHug'],
      extraRepetitions: 1,
    },
    10: {
      coverExerciseId: 'tallHeelRaise',
      warmUp: ['hipShift', 'standingBackBend'],
      work: ['wallStand', 'tallHeelRaise', 'wallPushUp'],
      release: ['wallBackStretch'],
      extraRepetitions: 1,
    },
    11: {
      coverExerciseId: 'turnPress',
      warmUp: ['elbowCircle', 'neckTurn'],
      work: ['sideHeadPress', 'turnPress', 'wSqueeze'],
      release: ['skullBaseMassage'],
    },
    12: {
      coverExerciseId: 'goalpostRotation',
      warmUp: ['armOpener', 'forwardArmRaise'],
      work: ['wallSlide', 'goalpostRotation', 'tallHeelRaise'],
      release: ['hipFlexorStretch'],
      extraRepetitions: 1,
    },
    13: {
      coverExerciseId: 'backHeadPress',
      warmUp: ['catCow', 'upwardGaze'],
      work: ['tuckAndTurn', 'backHeadPress', 'straightBackLean'],
      release: ['upperBackOpener'],
      extraRepetitions: 1,
    },
    14: {
      coverExerciseId: 'wSqueeze',
      warmUp: ['shoulderRoll', 'chinSweep'],
      work: ['foreheadPress', 'wSqueeze', 'goalpostRotation'],
      release: ['wallBackStretch'],
      extraRepetitions: 1,
    },
  },
});
