import { Matrix4, Vector2, Vector3 } from 'three';

import { getOrbitDirection } from '../math/rotation';

/** How much of the body is framed. Arms that take part, and arrows, are always included. */
export type Shot = 'head' | 'chest' | 'waist' | 'thighs' | 'full';

export interface Camera {
  /** Degrees: 0 is the front, 90 shows the left side facing the screen's right, 180 is the back. */
  readonly azimuth: number;
  readonly elevation?: number;
  readonly shot: Shot;
  /** Above 1, tightens the automatic framing. */
  readonly zoom?: number;
}

export const CAMERA_DISTANCE = 420;
const DEFAULT_ELEVATION = 5;

/** From the front the figure is the user's mirror image; from behind, left is already left. */
export const isMirrored = ({ azimuth }: Camera) => Math.abs(azimuth) <= 135;

/** World to view space: x to the screen's right, y up, z toward the camera, `target` at 0. */
export function createViewMatrix(camera: Camera, target: Vector3): Matrix4 {
  const direction = getOrbitDirection(camera.azimuth, camera.elevation ?? DEFAULT_ELEVATION);
  return new Matrix4()
    .lookAt(direction, new Vector3(), new Vector3(0, 1, 0))
    .setPosition(target)
    .invert()
    .premultiply(new Matrix4().makeScale(isMirrored(camera) ? -1 : 1, 1, 1));
}

export const getPerspectiveScale = (viewZ: number) => CAMERA_DISTANCE / (CAMERA_DISTANCE - viewZ);

/** Projects a world point onto the picture plane, which is measured in centimetres. */
export function projectPoint(viewMatrix: Matrix4, point: Vector3): Vector2 {
  const { x, y, z } = point.clone().applyMatrix4(viewMatrix);
  return new Vector2(x, y).multiplyScalar(getPerspectiveScale(z));
}
