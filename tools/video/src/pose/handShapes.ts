/** Curl in degrees for three joints of each of five digits, thumb first. */
export type FingerCurls = readonly number[];

const createCurls = (thumb: FingerCurls, finger: FingerCurls): FingerCurls =>
  [thumb, finger, finger, finger, finger].flat();

export const HAND_SHAPES = {
  relaxed: createCurls([-10, 0, 5], [4, 10, 6]),
  thumbTucked: createCurls([-18, 20, 5], [-2, 9, 6]),
  flat: createCurls([-28, -6, -6], [-10, -8, -6]),
  cupped: createCurls([-28, -4, 0], [12, 18, 10]),
  squeezing: createCurls([-22, 0, 5], [20, 40, 24]),
  fist: createCurls([0, 25, 50], [62, 85, 50]),
} satisfies Record<string, FingerCurls>;

export type HandShape = keyof typeof HAND_SHAPES;
