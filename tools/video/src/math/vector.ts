import { Vector3 } from 'three';

/** Centimetres or a direction: +x is the figure's left, +y is up and +z is forward. */
export type Vec3 = readonly [number, number, number];

export const SIDES = ['left', 'right'] as const;
export type Side = (typeof SIDES)[number];

export const toVector = (tuple: Vec3) => new Vector3(...tuple);
export const toDirection = (tuple: Vec3) => toVector(tuple).normalize();
export const getSideSign = (side: Side) => (side === 'left' ? 1 : -1);

/** Limb data is written for the left side; this returns a copy that is valid for `side`. */
export function mirrorVector(vector: Vector3, side: Side): Vector3 {
  return new Vector3(vector.x * getSideSign(side), vector.y, vector.z);
}

export function mapSides<Value>(getValue: (side: Side) => Value): Record<Side, Value> {
  return { left: getValue('left'), right: getValue('right') };
}

export function readVertex(positions: ArrayLike<number>, index: number): Vector3 {
  return new Vector3().fromArray(positions, index * 3);
}

export function listVertices(positions: ArrayLike<number>): Vector3[] {
  return Array.from({ length: positions.length / 3 }, (_, index) => readVertex(positions, index));
}

export function getCentroid(points: readonly Vector3[]): Vector3 {
  return points.reduce((sum, point) => sum.add(point), new Vector3()).divideScalar(points.length);
}

/** Evenly spread unit vectors (a Fibonacci lattice). */
export function listSphereDirections(count: number): Vector3[] {
  const goldenAngle = Math.PI * (3 - Math.sqrt(5));
  return Array.from({ length: count }, (_, index) => {
    const polarAngle = Math.acos(1 - (2 * (index + 0.5)) / count);
    return new Vector3().setFromSphericalCoords(1, polarAngle, index * goldenAngle);
  });
}

/** A Gaussian of 1 at `centre` and at its mirror image, with a radius for each axis. */
export function getSymmetricFalloff(point: Vector3, centre: Vec3, radii: Vec3): number {
  const x = (Math.abs(point.x) - centre[0]) / radii[0];
  const y = (point.y - centre[1]) / radii[1];
  const z = (point.z - centre[2]) / radii[2];
  return Math.exp(-(x * x + y * y + z * z));
}
