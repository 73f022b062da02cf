import type { HandShape } from './handShapes';
import type { LandmarkName } from './landmarks';
import type { Vec3 } from '../math/vector';

/**
 * Angles are degrees and distances are centimetres. Positive values bend forward (`Flex`), tilt
 * left (`Side`) and turn left (`Turn`).
 */
export const NEUTRAL_TRUNK = {
  headFlex: 0,
  headSide: 0,
  headTurn: 0,
  /** Flexion at the top of the neck alone. */
  headNod: 0,
  /** 1 is a full tuck; -1 pokes the head forward. */
  chinTuck: 0,
  upperBackFlex: 0,
  upperBackSide: 0,
  upperBackTurn: 0,
  lowerBackFlex: 0,
  lowerBackSide: 0,
  lowerBackTurn: 0,
  /** Leans the straight trunk forward from the hip joints. */
  hipHinge: 0,
  /** Leans the whole standing body forward from the ankles. */
  bodyLean: 0,
  /** Tips the pelvis forward while the lower back arches to keep the chest upright. */
  pelvisTilt: 0,
  pelvisSide: 0,
  pelvisTurn: 0,
  hipsLeft: 0,
  hipsUp: 0,
  hipsForward: 0,
  /** 30 is a full shrug; -6 presses the shoulders down. */
  shoulderLift: 0,
  /** Added to `shoulderLift`. */
  leftShoulderLift: 0,
  rightShoulderLift: 0,
  /** 1 squeezes the shoulder blades together; -1 rounds the shoulders forward. */
  shoulderSqueeze: 0,
  /** Added to `shoulderSqueeze`. */
  leftShoulderSqueeze: 0,
  rightShoulderSqueeze: 0,
  /** From 0 to 1, like the three that follow. */
  bellyBreath: 0,
  ribBreath: 0,
  eyesClosed: 0,
  jawOpen: 0,
};

export type TrunkPose = typeof NEUTRAL_TRUNK;

/** Offsets from where the foot normally stands. The knee follows by inverse kinematics. */
export const NEUTRAL_FOOT = {
  out: 0,
  up: 0,
  forward: 0,
  /** Degrees about the ball of the foot. */
  heelLift: 0,
  /** Degrees about the heel. */
  toeLift: 0,
  /** Degrees by which the knee swings outward about the line from hip to ankle. */
  kneeOut: 0,
  /** 0 keeps the sole aligned with the floor; 1 keeps a lifted foot square to the shin. */
  followsShin: 0,
};

export type FootPose = typeof NEUTRAL_FOOT;

/**
 * Arm vectors are [outward, up, forward] for either arm. `chest` space moves with the trunk and
 * has its origin between the shoulder joints; `room` space has it on the floor below the hips.
 */
export type ArmSpace = 'chest' | 'room';

/** An arm given by the directions of its segments. */
export interface AimedArm {
  readonly upperArm: Vec3;
  /** Omit for a straight arm. */
  readonly forearm?: Vec3;
  /** The direction that the palm faces. */
  readonly palm: Vec3;
  /** Omit for a straight wrist. */
  readonly fingers?: Vec3;
  readonly hand?: HandShape;
  readonly space?: ArmSpace;
}

/** An arm given by the position of its wrist. */
export interface PlacedArm extends Omit<AimedArm, 'upperArm' | 'forearm'> {
  readonly wrist: Vec3;
  /** The direction in which the elbow points. */
  readonly elbow: Vec3;
  /** Slides `wrist` along this direction to where the arm is straight. */
  readonly straighten?: Vec3;
}

/** An arm whose hand rests on a landmark. Directions override those of the landmark. */
export interface TouchingArm {
  readonly touch: LandmarkName;
  /** Centimetres from the landmark; the hand still settles on the surface. */
  readonly shift?: Vec3;
  readonly contact?: 'palm' | 'fingertips';
  readonly fingers?: Vec3;
  readonly elbow?: Vec3;
  /** Degrees by which the heel of the hand lifts off the surface. */
  readonly heelLift?: number;
  /** Omit to let the fingers close onto the surface. */
  readonly hand?: HandShape;
}

export type ArmPose = AimedArm | PlacedArm | TouchingArm;

export interface Pose extends Partial<TrunkPose> {
  readonly arms?: ArmPose;
  readonly leftArm?: ArmPose;
  readonly rightArm?: ArmPose;
  readonly feet?: Partial<FootPose>;
  readonly leftFoot?: Partial<FootPose>;
  readonly rightFoot?: Partial<FootPose>;
}
