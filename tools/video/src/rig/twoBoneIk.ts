import type { Vector3 } from 'three';

/** A limb stops just short of straight, so that its bending plane stays defined. */
export const MAX_EXTENSION = 0.999;

export interface LimbDirections {
  readonly upper: Vector3;
  readonly lower: Vector3;
}

/** Segment directions that cover the vector `reach`, with the middle joint toward `pole`. */
export function solveTwoBones(
  [upperLength, lowerLength]: readonly [number, number],
  reach: Vector3,
  pole: Vector3,
): LimbDirections {
  const minLength = Math.abs(upperLength - lowerLength) + 1;
  const target = reach.clone().clampLength(minLength, (upperLength + lowerLength) * MAX_EXTENSION);
  const along = (upperLength ** 2 - lowerLength ** 2 + target.lengthSq()) / (2 * target.length());
  const across = pole
    .clone()
    .projectOnPlane(target)
    .setLength(Math.sqrt(upperLength ** 2 - along ** 2));
  const joint = target.clone().setLength(along).add(across);
  return { lower: target.sub(joint).normalize(), upper: joint.normalize() };
}
