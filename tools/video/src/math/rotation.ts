import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

const { degToRad, radToDeg } = MathUtils;

/** A primary axis and a second direction that fixes the roll about it. */
export type AxisPair = readonly [Vector3, Vector3];

/** Degrees: `flex` bends forward, `turn` rotates to the left and `side` tilts to the left. */
export function createRotation(flex: number, turn = 0, side = 0): Quaternion {
  const euler = new Euler(degToRad(flex), degToRad(turn), degToRad(-side), 'ZXY');
  return new Quaternion().setFromEuler(euler);
}

export function createAxisRotation(axis: Vector3, degrees: number): Quaternion {
  return new Quaternion().setFromAxisAngle(axis, degToRad(degrees));
}

export const createSwing = (from: Vector3, to: Vector3) =>
  new Quaternion().setFromUnitVectors(from, to);

export const rotateVector = (vector: Vector3, rotation: Quaternion) =>
  vector.clone().applyQuaternion(rotation);

export const rotateAbout = (vector: Vector3, axis: Vector3, degrees: number) =>
  vector.clone().applyAxisAngle(axis, degToRad(degrees));

export const getPerpendicular = (a: Vector3, b: Vector3) =>
  new Vector3().crossVectors(a, b).normalize();

export const getAngle = (a: Vector3, b: Vector3) => radToDeg(a.angleTo(b));

export function getSignedAngle(from: Vector3, to: Vector3, axis: Vector3): number {
  return radToDeg(Math.atan2(new Vector3().crossVectors(from, to).dot(axis), from.dot(to)));
}

function createBasis([primary, secondary]: AxisPair): Quaternion {
  const x = primary.clone().normalize();
  const z = getPerpendicular(x, secondary);
  const matrix = new Matrix4().makeBasis(x, getPerpendicular(z, x), z);
  return new Quaternion().setFromRotationMatrix(matrix);
}

/** The rotation that takes the axes `from` to the axes `to`. */
export function alignAxes(from: AxisPair, to: AxisPair): Quaternion {
  return createBasis(to).multiply(createBasis(from).invert());
}

/** The part of `rotation` that is about `axis`, in degrees. */
export function getTwist(rotation: Quaternion, axis: Vector3): number {
  const sign = rotation.w < 0 ? -1 : 1;
  const projection = rotation.x * axis.x + rotation.y * axis.y + rotation.z * axis.z;
  return radToDeg(2 * Math.atan2(sign * projection, sign * rotation.w));
}

/** Degrees: `azimuth` 0 is forward and 90 is the figure's left; `elevation` 90 is up. */
export function getOrbitDirection(azimuth: number, elevation: number): Vector3 {
  return new Vector3().setFromSphericalCoords(1, degToRad(90 - elevation), degToRad(azimuth));
}
