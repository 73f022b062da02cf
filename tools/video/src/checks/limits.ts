import type { TrunkPose } from '../pose/types';
import type { ArmAngles } from '../rig/armJoints';

export type Range = readonly [min: number, max: number];

export const MAX_PENETRATION_MM = 4;
export const MAX_SHORTFALL_MM = 2;
export const MAX_DEGREES_PER_FRAME = 10;
export const MIN_MARGIN_PERCENT = 3;
export const MIN_SIDE_TRAVEL_CM = 1.5;
export const MIN_LOOP_PSNR_DB = 40;
export const MIN_HIGHLIGHT_PERCENT = 0.15;
export const MAX_VIDEO_BYTES = 12_000_000;
export const MAX_POSTER_BYTES = 1_500_000;

/** Comfortable ranges in degrees. Neck extension is kept small: no clip drops the head back. */
export const TRUNK_RANGES = {
  headFlex: [-25, 50],
  headSide: [-40, 40],
  headTurn: [-70, 70],
  headNod: [-12, 20],
  upperBackFlex: [-22, 40],
  upperBackSide: [-22, 22],
  upperBackTurn: [-35, 35],
  lowerBackFlex: [-22, 45],
  lowerBackSide: [-22, 22],
  lowerBackTurn: [-18, 18],
  hipHinge: [-15, 85],
  pelvisTilt: [-22, 18],
  shoulderLift: [-10, 34],
} satisfies Partial<Record<keyof TrunkPose, Range>>;

export const ARM_RANGES: Record<keyof ArmAngles, Range> = {
  shoulderRoll: [-120, 120],
  elbowFlex: [0, 155],
  forearmTwist: [-100, 100],
  wristFlex: [-90, 80],
  wristSide: [-40, 40],
};
