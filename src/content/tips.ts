/** Ordered so that consecutive days get different topics. */
const TIP_NAMES = [
  'nextPosture',
  'screenHeight',
  'habitAnchor',
  'phoneHeight',
  'mildStretch',
  'walkingCalls',
  'sevenBones',
  'shoulderCheck',
  'mouseClose',
  'keepBreathing',
  'laptopStand',
  'missedDay',
  'restingJaw',
  'pillowHeight',
  'distantGaze',
  'lightPressure',
  'headset',
  'shortBreaks',
  'mainScreen',
  'strongNeck',
  'forearmSupport',
  'dailyWalk',
  'largerText',
  'steadyChair',
  'unevenSides',
  'bagStraps',
  'gradualStrength',
  'feetSupported',
  'slowExhale',
  'mildSoreness',
  'screenGlare',
  'useBackrest',
  'warmth',
  'waterRefill',
  'upperBackHelps',
  'documentHolder',
  'slowMovement',
  'drivingBreaks',
  'regularSleep',
  'progressiveLenses',
  'honestFeedback',
  'readingSupport',
  'withinReach',
  'enjoyableActivity',
  'diaryPatterns',
] as const;

export interface Tip {
  readonly id: number;
  readonly textKey: `tips.${(typeof TIP_NAMES)[number]}`;
}

export const TIPS: readonly Tip[] = TIP_NAMES.map((name, index) => ({
  id: index + 1,
  textKey: `tips.${name}`,
}));

/** Shown after two "hard" answers in a row. It is not part of the daily rotation. */
export const DISCLAIMER_TIP_KEY = 'tips.disclaimer';
